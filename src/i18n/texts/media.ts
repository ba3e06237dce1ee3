export const media = {
  camera: ['사진 찍기', 'Camera'],
  gallery: ['앨범에서 선택', 'Gallery'],
  photo: ['사진 {{place}}/{{total}}', 'Photo {{place}} of {{total}}'],
  previous: ['이전 사진', 'Previous photo'],
  next: ['다음 사진', 'Next photo'],
  uploading: ['사진 {{place}} 올리는 중', 'Uploading photo {{place}}'],
  retry: ['사진 {{place}} 다시 올리기', 'Retry photo {{place}}'],
  remove: ['사진 {{place}} 빼기', 'Remove photo {{place}}'],
  failed: ['사진 {{places}}: {{reason}}', 'Photo {{places}}: {{reason}}'],
  openSettings: ['설정 열기', 'Open settings'],
  denied: {
    camera: [
      '사진을 찍으려면 설정에서 카메라를 허용해 주세요. 앨범에서 고를 수도 있습니다.',
      'To take a photo, allow the camera in Settings. You can also choose one from the gallery.',
    ],
    gallery: [
      '앨범에서 고르려면 설정에서 사진 접근을 허용해 주세요.',
      'To choose from the gallery, allow access to photos in Settings.',
    ],
  },
  unavailable: {
    camera: [
      '카메라를 열 수 없습니다. 앨범에서 골라 주세요.',
      'The camera could not be opened. Please use the gallery.',
    ],
    gallery: [
      '사진을 가져오지 못했습니다. 다시 시도해 주세요.',
      'The photo could not be read. Please try again.',
    ],
  },
} as const;
