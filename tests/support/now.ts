/** Where the clocks of the server and the app stand, unless a test moves them. */
export const TEST_NOW = "2027-01-02T21:00:00Z";
