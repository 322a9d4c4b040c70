export type Unsubscribe = () => void;

export interface EventSource<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}
