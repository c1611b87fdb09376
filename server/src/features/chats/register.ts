import type { FeatureHost } from '../../core';

export function registerChats(_host: FeatureHost): void {}
