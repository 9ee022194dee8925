declare module "magvar" {
  export function magvar(latDeg: number, lonDeg: number, heightKm: number, when: Date): number;
}
