import { create } from 'zustand';

/** No site is contacted until the member approves this exact link. The approval outlives minimizing the room. */
const useApprovalStore = create<{ url: string | null }>(() => ({ url: null }));

export function setApprovedVideo(url: string | null): void {
  useApprovalStore.setState({ url });
}

export function useIsVideoApproved(url: string): boolean {
  return useApprovalStore(state => state.url === url);
}
