/** `get`, `post` and the rest, each giving `{ status, headers, body }`. */
export function createHttpClient(baseUrl, headers = {}, fetchReply = fetch) {
  const send = (method) => async (path, json) => {
    const response = await fetchReply(baseUrl + path, {
      method,
      headers: json === undefined ? headers : { ...headers, "Content-Type": "application/json" },
      body: JSON.stringify(json),
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  };
  return {
    get: send("GET"),
    post: send("POST"),
    put: send("PUT"),
    patch: send("PATCH"),
    delete: send("DELETE"),
  };
}
