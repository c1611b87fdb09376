import type { FeatureHost } from '../../core';

export function registerQuiz(_host: FeatureHost): void {}
