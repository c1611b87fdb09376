import { create } from 'zustand';

/** Nearby and Events share one radius. */
const useRadiusStore = create(() => ({ radiusKm: 25 }));

export function useRadiusKm(): number {
  return useRadiusStore(state => state.radiusKm);
}

export function setRadiusKm(radiusKm: number): void {
  useRadiusStore.setState({ radiusKm });
}
