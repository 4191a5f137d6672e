export interface WebPageViewProps {
  url: string;
}
