import type { FeatureHost } from '../../core';

export function registerPush(_host: FeatureHost): void {}
