import type { DemoMenu } from './types.js';

// Each menu has drinks, sides and desserts that are cheaper than its meals, as real ones do.

export const DINER_MENU: DemoMenu = {
  Breakfast: {
    'Denver omelette': '9.50',
    'Biscuits and gravy': '7.75',
    'Corned beef hash and eggs': '10.25',
    'The Night Shift': '12.50',
  },
  'Burgers & melts': {
    'Diner cheeseburger': '9.75',
    'Veggie burger': '9.50',
    'Tuna melt': '8.95',
  },
  'Blue plates': {
    'Meatloaf with mash': '12.95',
    'Chicken-fried steak': '13.95',
  },
  'For the kids': {
    'Silver dollar pancakes': '4.25',
    'Grilled cheese and fries': '4.95',
  },
  Sides: {
    'One egg': '1.50',
    'Hash browns': '2.95',
    'Three rashers of bacon': '3.50',
    'Onion rings': '3.95',
  },
  Desserts: { 'Pecan pie': '4.50', 'Banana split': '5.75' },
  Drinks: {
    'Orange juice': '2.95',
    'Root beer float': '4.50',
    'Sweet tea': '2.25',
  },
};

export const SMOKEHOUSE_MENU: DemoMenu = {
  Sandwiches: {
    'Pulled pork': '9.50',
    'Smoked turkey': '9.75',
    'The Eldest Daughter': '13.00',
  },
  Plates: {
    'Pork rib plate': '16.50',
    'Half chicken plate': '14.00',
    'Three-meat plate': '22.00',
  },
  Sides: {
    'Pinto beans': '2.75',
    Coleslaw: '2.75',
    'Mac and cheese': '3.75',
    'Jalapeño cornbread': '2.00',
  },
  Extras: { 'Pickles and onions': '0.50', 'Sausage link': '4.00' },
  Desserts: { 'Banana pudding': '4.00', 'Peach cobbler': '4.50' },
  Drinks: { Lemonade: '2.50', 'Hill Country IPA': '6.00' },
  Catering: { 'Whole brisket': '145.00' },
};

export const THAI_MENU: DemoMenu = {
  Starters: {
    'Crispy spring rolls': '4.95',
    'Chicken satay': '6.50',
    'Fish cakes': '6.25',
  },
  Noodles: {
    'Pad see ew': '9.95',
    'Drunken noodles': '10.25',
    'Khao soi': '11.50',
  },
  Curries: { 'Massaman beef': '12.00', 'Panang chicken': '10.95' },
  Vegetarian: { 'Basil tofu with rice': '9.50', 'Pumpkin red curry': '9.95' },
  Sides: {
    'Jasmine rice': '1.75',
    'Sticky rice': '2.25',
    'Peanut sauce': '0.95',
  },
  Desserts: { 'Mango sticky rice': '6.00', 'Coconut ice cream': '4.00' },
  Drinks: { 'Coconut water': '3.50', 'Lime soda': '2.95' },
};

export const TRATTORIA_MENU: DemoMenu = {
  Antipasti: {
    Bruschetta: '5.50',
    'Olive marinate': '4.00',
    'Polpette della zia': '8.00',
  },
  Primi: {
    'Rigatoni all’amatriciana': '12.50',
    'Gnocchi al pesto (V)': '12.00',
    'Risotto ai funghi': '14.00',
  },
  Secondi: { 'Pollo alla cacciatora': '17.00', 'Branzino al forno': '22.00' },
  Contorni: { 'Patate al rosmarino': '4.50', 'Insalata verde': '4.50' },
  Dolci: { Tiramisù: '6.50', 'Panna cotta': '6.00' },
  Bevande: { Espresso: '2.50', Chinotto: '3.50', 'Chianti, glass': '8.00' },
};

export const DHABA_MENU: DemoMenu = {
  Starters: { 'Onion pakora': '60', 'Two samosas': '40' },
  'Veg main course': {
    'Rajma chawal': '120',
    'Dal makhani': '150',
    'Aloo gobi': '130',
    'Punjabi thali': '210',
  },
  'Non-veg main course': {
    'Egg curry': '140',
    'Butter chicken': '260',
    'Mutton rogan josh': '310',
  },
  'Breads & rice': {
    'Tandoori roti': '15',
    'Butter naan': '40',
    'Jeera rice': '85',
  },
  Extras: { 'Roasted papad': '15', 'Boondi raita': '45' },
  Sweets: { 'Gulab jamun': '45', Kheer: '60' },
  Beverages: { 'Masala chai': '20', Chaas: '25' },
};

export const CHURRASQUEIRA_MENU: DemoMenu = {
  Entradas: {
    'Pão e azeitonas': '1.20',
    'Rissol de camarão': '1.40',
    'Chouriço assado': '4.50',
  },
  Grelhados: {
    'Febras com arroz': '7.50',
    'Espetada de peru': '8.50',
    'Bacalhau na brasa': '11.50',
    'Secretos de porco preto': '12.00',
  },
  Acompanhamentos: {
    'Batata frita': '2.00',
    'Arroz de feijão': '2.00',
    'Salada mista': '2.50',
  },
  Sobremesas: { 'Mousse de chocolate': '2.50', 'Arroz doce': '2.20' },
  Bebidas: {
    Café: '0.85',
    Imperial: '1.50',
    'Água das pedras': '1.30',
    'Jarro de vinho da casa': '4.00',
  },
};
