const LIGHT_KM_S = 299_792.458;

/** A linear transponder relays a whole band. An inverting one turns it upside down. */
export interface Transponder {
  uplinkLowHz: number;
  uplinkHighHz: number;
  downlinkLowHz: number;
  downlinkHighHz: number;
  inverting: boolean;
}

/** Where to listen for what the satellite sends on `downlinkHz`: higher while it approaches. */
export function listenHz(downlinkHz: number, rangeRateKmS: number): number {
  return Math.round(downlinkHz * (1 - rangeRateKmS / LIGHT_KM_S));
}

/** Where to send for the satellite to hear `uplinkHz`: lower while it approaches. */
export function sendHz(uplinkHz: number, rangeRateKmS: number): number {
  return Math.round(uplinkHz / (1 - rangeRateKmS / LIGHT_KM_S));
}

/** Where an uplink comes out. Both frequencies are those at the satellite, without Doppler. */
export function pairDownlinkHz(transponder: Transponder, uplinkHz: number): number {
  const offsetHz = uplinkHz - transponder.uplinkLowHz;
  return transponder.inverting
    ? transponder.downlinkHighHz - offsetHz
    : transponder.downlinkLowHz + offsetHz;
}

export function pairUplinkHz(transponder: Transponder, downlinkHz: number): number {
  const offsetHz = transponder.inverting
    ? transponder.downlinkHighHz - downlinkHz
    : downlinkHz - transponder.downlinkLowHz;
  return transponder.uplinkLowHz + offsetHz;
}
