export interface DiagramNode {
  id: string;
  variant: 'step' | 'question' | 'path' | 'shock' | 'drug' | 'pulse' | 'no_pulse';
  title: string;
  lines?: string[];
}

/** Nodes from top to bottom, which then divide into `paths`, side by side. */
export interface Diagram {
  trunk: DiagramNode[];
  paths: DiagramNode[][];
  /** What can happen at any step. */
  exit: DiagramNode;
}

export interface ReferenceTable {
  id: string;
  title: string;
  rows: { label: string; value: string; isDose?: boolean }[];
}

export interface ReferencePage {
  diagram: Diagram | null;
  tables: ReferenceTable[];
  sources: string[];
}

export const PAGE_IDS = ['arrest', 'afterRosc', 'anaphylaxis', 'drugs'] as const;
export type PageId = (typeof PAGE_IDS)[number];
