import type { FeatureHost } from '../../core';

export function registerPeople(_host: FeatureHost): void {}
