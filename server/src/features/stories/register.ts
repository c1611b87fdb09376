import type { FeatureHost } from '../../core';

export function registerStories(_host: FeatureHost): void {}
