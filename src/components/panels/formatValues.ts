export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatSignedPercent(fraction: number): string {
  return formatPercent(fraction)
    .replace('-', '−')
    .replace(/^(?=[1-9])/, '+');
}

export function formatDuration(durationMs: number): string {
  return durationMs < 1000 ? `${durationMs} ms` : `${(durationMs / 1000).toFixed(2)} s`;
}

export function formatFrequency(frequencyHz: number): string {
  return frequencyHz < 1000
    ? `${Math.round(frequencyHz)} Hz`
    : `${(frequencyHz / 1000).toFixed(1)} kHz`;
}

export function formatResonance(resonance: number): string {
  return `Q ${resonance.toFixed(1)}`;
}
