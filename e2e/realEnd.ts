// End WMDCC2016-g18-e6 of Robyn Ritchie's CurlR data set (CC0), which was
// extracted from the CURLIT results books.
export const REAL_END = {
  officialScore: 'Red 5',
  stones: [
    {color: 'Red', x: 0.6553, y: -0.9906},
    {color: 'Red', x: 0.4267, y: 2.3927},
    {color: 'Red', x: 1.2192, y: 0.1524},
    {color: 'Red', x: -0.8382, y: -0.2896},
    {color: 'Red', x: 1.0211, y: -0.1219},
    {color: 'Red', x: 0.2896, y: 0.6858},
    {color: 'Yellow', x: 0.8382, y: 2.8194},
    {color: 'Yellow', x: 0.0152, y: -1.4326},
    {color: 'Yellow', x: 1.1278, y: -1.585},
    {color: 'Yellow', x: 1.204, y: 3.5662},
  ],
};
