const ROUTES = [
  /^\/conjunction\/[\w-]+$/,
  /^\/decay\/\d+$/,
  /^\/launch\/[\w-]+$/,
  /^\/object\/\d+$/,
  /^\/pass\/[\d-]+$/,
];

/** A push's data comes from outside the app, and the router would follow any address in it. */
export function isNotificationRoute(url: string): boolean {
  return ROUTES.some((route) => route.test(url));
}
