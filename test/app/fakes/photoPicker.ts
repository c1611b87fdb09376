export function createPhotoPicker() {
  return {
    pickPhotos: jest.fn(async () => []),
    preparePhoto: jest.fn(async uri => ({ uri, width: 800, height: 600 })),
  };
}
