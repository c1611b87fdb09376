export * from './coordinates';
export * from './parseCoordinates';
