// Seeded noise without state: a value depends only on its arguments, so any day can be generated on its own.

/** The finalizer of MurmurHash3. */
function mixBits(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Uniform in [0, 1). `channel` names an independent sequence and `index` is the position in it. */
export function getNoise(seed: number, channel: string, index = 0): number {
  let hash = mixBits(seed);
  for (let offset = 0; offset < channel.length; offset += 1) hash = Math.imul(hash, 31) + channel.charCodeAt(offset);
  return mixBits(mixBits(hash) + index) / 2 ** 32;
}

/** In [-1, 1), drifting between independent values that are `wavelength` indexes apart. */
export function getSmoothNoise(seed: number, channel: string, index: number, wavelength: number): number {
  const step = Math.floor(index / wavelength);
  const start = getNoise(seed, channel, step);
  const end = getNoise(seed, channel, step + 1);
  return 2 * (start + (end - start) * (index / wavelength - step)) - 1;
}
