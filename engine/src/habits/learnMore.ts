import type { Bilingual } from '@abt/core';
import records from './learnMoreRecords.json';

export interface LearnMoreRecord {
  infoCode: string;
  title: string;
  summary: string;
  url?: string;
}

export interface LearnMoreSource {
  find: (infoCode: string, language: keyof Bilingual) => LearnMoreRecord | undefined;
}

export const bundledLearnMore: LearnMoreSource = {
  find: (infoCode, language) => records[language].find((record) => record.infoCode === infoCode),
};
