export interface ReportItem {
  label: string;
  value: string;
}
