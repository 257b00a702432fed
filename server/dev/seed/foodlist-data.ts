export type DemoListItem = [
  restaurantName: string,
  netVotes: number,
  dishName?: string,
  threadPrice?: string,
];

export interface DemoFoodlist {
  title: string;
  /** A list that is not from a thread is Official. */
  fromThread?: boolean;
  followerCount: number;
  items: DemoListItem[];
}

/** By GeoNames city id, in the order that Browse shows them. */
export const DEMO_FOODLISTS: Record<string, DemoFoodlist[]> = {
  '4671654': [
    {
      title: 'Best tacos under $10',
      followerCount: 31,
      items: [
        ['Taquería Doña Luz', 32],
        ['El Comal de Rosa', 21],
        ['Tacos Los Primos', 17, 'Three birria tacos'],
        ['Cocina Tía Chelo', 14],
        ['Mariscos El Faro Azul', 11, 'Three shrimp tacos'],
        ['La Milpa de Don Chuy', 8],
        ['El Trompo Veloz', 6],
      ],
    },
    {
      title: 'Where do you get your noodles?',
      fromThread: true,
      followerCount: 12,
      items: [
        ['Phở Bà Năm', 34, 'Beef phở', '9'],
        ['Saigon Corner', 19, 'Chicken phở', '8'],
        ['Little Pho House', 9, 'Small phở tái', '7.50'],
        ['Bangkok Porch', 7, 'Pad thai', '9.50'],
        ['Kotori Ramen-ya', 5, 'Shoyu ramen', '11'],
        ['Sichuan Lantern 川灯', 3, 'Beef noodle soup', '11'],
      ],
    },
    {
      title: 'Late-night bites',
      followerCount: 18,
      items: [
        ['The Night Heron Diner', 20, 'Patty melt'],
        ['Nonna Pia’s', 16],
        ['Tacos Los Primos', 13],
        ['Sal’s Corner Slice', 7],
        ['Lahore Tandoor Hut', 4, 'Seekh kebab roll'],
      ],
    },
    {
      title: 'Home cooking for when you miss your grandmother’s kitchen',
      followerCount: 24,
      items: [
        ['Amma’s Kitchen', 28],
        [
          'Miss Odessa’s Table',
          22,
          'Smothered pork chop with collard greens, candied yams and skillet cornbread',
        ],
        ['Pupusería Las Tres Hermanas Salvadoreñas de Santa Ana', 15],
        ['Olive & Thyme', 12],
        ['Addis Hearth', 6],
        ['Kolache Cottage', 2],
      ],
    },
  ],
  '1275339': [
    {
      title: 'A full meal under ₹100',
      followerCount: 29,
      items: [
        ['गणपत वडापाव सेंटर', 33],
        ['Aaji’s Poli Bhaji Kendra', 26],
        ['Shree Tunga Tiffin Room', 20, 'Masala dosa'],
        ['Balwinder da Dhaba', 14],
        ['Raju Bhai Sandwichwala', 9],
        ['Tenzin’s Momo Corner', 7],
      ],
    },
    {
      title: 'Where do you go for fish?',
      fromThread: true,
      followerCount: 14,
      items: [
        ['Malvan Kinara Lunch Home', 24, 'Surmai thali', '330'],
        ['Konkan Katta', 11, 'Bangda thali', '220'],
        ['Annapoorna Mess', 5, 'Fish curry and rice', '150'],
      ],
    },
    {
      title: 'After midnight',
      followerCount: 17,
      items: [
        ['Al-Noor Kebab Gali', 22, 'Seekh kebab with paratha'],
        ['Nawab Miyan Biryani House', 18, 'Chicken biryani'],
        ['Balwinder da Dhaba', 10, 'Chole bhature'],
      ],
    },
  ],
  '2267057': [
    {
      title: 'Lunch like a local for under €8',
      followerCount: 27,
      items: [
        ['Tasca da Dona Amélia', 31],
        ['O Cantinho do Zé Bifanas', 25],
        ['Churrasqueira Galo Vaidoso', 18],
        ['Cozinha da Tia Djô', 15],
        ['Leitaria Gaivota Branca', 8],
        ['Pastelaria Flor do Miradouro', 6],
      ],
    },
    {
      title: 'Onde se come bem e barato?',
      fromThread: true,
      followerCount: 11,
      items: [
        ['Sabores de Pangim', 19, 'Thali vegetariano', '7.50'],
        ['Casa de Massas Senhor Wu', 16, 'Sopa de noodles', '6.50'],
        [
          'Cantina Recreativa e Desportiva dos Amigos de São Cristóvão',
          10,
          'Menu do dia',
          '8',
        ],
        ['Petiscos do Tó Mané', 7, 'Pica-pau', '6'],
        ['Marisqueira Maré de São João', 4, 'Sardinhas', '9'],
      ],
    },
  ],
};
