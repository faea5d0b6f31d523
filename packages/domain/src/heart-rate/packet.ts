import { HEART_RATE_BPM_RANGE } from '../sessions/session';

// The flags byte of the Heart Rate Measurement characteristic (0x2A37).
const IS_16_BIT_FLAG = 0b1;
const CONTACT_DETECTED_FLAG = 0b10;
const CONTACT_SUPPORTED_FLAG = 0b100;
const HAS_ENERGY_FLAG = 0b1000;
const HAS_RR_INTERVALS_FLAG = 0b1_0000;

type HeartRateMeasurement = { hasContact: true; bpm: number } | { hasContact: false };

function isTruncated(packet: Uint8Array, flags: number): boolean {
  const fixedLength = 1 + (flags & IS_16_BIT_FLAG ? 2 : 1) + (flags & HAS_ENERGY_FLAG ? 2 : 0);
  if (packet.length < fixedLength) return true;
  // Some straps set the flag with no interval, so only half an interval shows truncation.
  return (flags & HAS_RR_INTERVALS_FLAG) !== 0 && (packet.length - fixedLength) % 2 !== 0;
}

/** Parses a Heart Rate Measurement. Returns null for a truncated packet or a value out of range. */
export function parseHeartRatePacket(packet: Uint8Array): HeartRateMeasurement | null {
  const [flags = 0, lowByte = 0, highByte = 0] = packet;
  if (isTruncated(packet, flags)) return null;
  if (flags & CONTACT_SUPPORTED_FLAG && !(flags & CONTACT_DETECTED_FLAG)) {
    return { hasContact: false };
  }
  const bpm = flags & IS_16_BIT_FLAG ? lowByte + highByte * 256 : lowByte;
  const isInRange = bpm >= HEART_RATE_BPM_RANGE.min && bpm <= HEART_RATE_BPM_RANGE.max;
  return isInRange ? { hasContact: true, bpm } : null;
}
