# Model-written sample content with approximate values, grouped by aisle.
#
# The key is the ingredient's wording in recipe steps.
#   name, plural  list names; `name` defaults to the key
#   nutrients     kcal, protein, carbohydrate and fat per 100 g
#   piece, ml     grams per piece and per millilitre
#   contains      any of meat, fish, rennet, dairy, egg, honey and gluten
produce:
  apple: { plural: Apples, nutrients: [52, 0.3, 12, 0.2], piece: 150 }
  asparagus: { nutrients: [25, 2.9, 2, 0.6] }
  aubergines: { name: Aubergine, plural: Aubergines, nutrients: [22, 1, 3, 0.3], piece: 280 }
  avocado: { plural: Avocados, nutrients: [160, 2, 2, 15], piece: 140 }
  banana: { plural: Bananas, nutrients: [89, 1.1, 20, 0.3], piece: 110 }
  basil: { name: Fresh basil, nutrients: [23, 3.2, 1, 0.6] }
  beetroot: { name: Cooked beetroot, nutrients: [44, 1.7, 8, 0.2] }
  blackberries: { nutrients: [40, 1.4, 5, 0.5] }
  blueberries: { nutrients: [57, 0.7, 12, 0.3] }
  broccoli: { nutrients: [34, 3.5, 3, 0.5] }
  carrot: { plural: Carrots, nutrients: [41, 0.9, 8, 0.2], piece: 80 }
  cauliflower: { plural: Cauliflowers, nutrients: [28, 2.2, 3.5, 0.3], piece: 550 }
  cherries: { nutrients: [63, 1.1, 14, 0.2] }
  cherry tomatoes: { nutrients: [22, 1, 3.6, 0.3] }
  chilli: { name: Red chilli, plural: Red chillies, nutrients: [40, 1.9, 7, 0.4], piece: 12 }
  chives: { name: Fresh chives, nutrients: [30, 3.3, 2, 0.7] }
  coriander: { name: Fresh coriander, nutrients: [23, 2.1, 1, 0.5] }
  courgette: { plural: Courgettes, nutrients: [17, 1.2, 2, 0.3], piece: 200 }
  cucumber: { plural: Cucumbers, nutrients: [14, 0.7, 2, 0.1], piece: 320 }
  dill: { name: Fresh dill, nutrients: [43, 3.5, 5, 1.1] }
  figs: { name: Fig, plural: Figs, nutrients: [74, 0.8, 16, 0.3], piece: 50 }
  garlic: { name: Garlic clove, plural: Garlic cloves, nutrients: [149, 6.4, 30, 0.5], piece: 4 }
  ginger: { name: Fresh ginger, nutrients: [80, 1.8, 16, 0.8] }
  green beans: { nutrients: [31, 1.8, 4.3, 0.2] }
  kale: { nutrients: [35, 3.4, 1.4, 1.5] }
  kiwi: { plural: Kiwis, nutrients: [61, 1.1, 12, 0.5], piece: 70 }
  leek: { plural: Leeks, nutrients: [27, 1.6, 3, 0.5], piece: 150 }
  lemon: { plural: Lemons, nutrients: [22, 0.4, 4, 0.2], piece: 50 }
  lettuce: { name: Little Gem lettuce, plural: Little Gem lettuces, nutrients: [15, 1.2, 1.5, 0.2], piece: 110 }
  lime: { plural: Limes, nutrients: [25, 0.4, 5, 0.1], piece: 35 }
  mango: { plural: Mangoes, nutrients: [60, 0.8, 13.5, 0.4], piece: 220 }
  mint: { name: Fresh mint, nutrients: [44, 3.3, 2, 0.7] }
  mushrooms: { name: Chestnut mushrooms, nutrients: [22, 2.5, 2, 0.3] }
  nectarine: { plural: Nectarines, nutrients: [44, 1.1, 9, 0.3], piece: 135 }
  onion: { plural: Onions, nutrients: [40, 1.1, 8, 0.1], piece: 140 }
  orange: { plural: Oranges, nutrients: [47, 0.9, 9.5, 0.1], piece: 150 }
  pak choi: { nutrients: [13, 1.5, 1.2, 0.2] }
  parsley: { name: Fresh parsley, nutrients: [36, 3, 3, 0.8] }
  passion fruit: { nutrients: [80, 2.2, 13, 0.7], piece: 18 }
  peach: { plural: Peaches, nutrients: [39, 0.9, 8, 0.3], piece: 140 }
  pear: { plural: Pears, nutrients: [57, 0.4, 12, 0.1], piece: 160 }
  pineapple: { nutrients: [50, 0.5, 12, 0.1] }
  pomegranate seeds: { nutrients: [83, 1.7, 15, 1.2] }
  potatoes: { name: New potatoes, nutrients: [72, 1.8, 15.5, 0.2] }
  radishes: { nutrients: [16, 0.7, 2, 0.1] }
  raspberries: { nutrients: [45, 1.2, 5.5, 0.6] }
  red cabbage: { nutrients: [31, 1.4, 5, 0.2] }
  red onion: { plural: Red onions, nutrients: [40, 1.1, 8, 0.1], piece: 120 }
  red pepper: { plural: Red peppers, nutrients: [28, 1, 4.5, 0.3], piece: 150 }
  rocket: { nutrients: [25, 2.6, 2, 0.7] }
  rosemary: { name: Fresh rosemary, nutrients: [110, 3.3, 7, 5.9] }
  sage: { name: Fresh sage, nutrients: [119, 3.9, 15, 4.6] }
  spinach: { name: Baby spinach, nutrients: [23, 2.9, 1.4, 0.4] }
  spring onions: { name: Spring onion, plural: Spring onions, nutrients: [32, 1.8, 4.7, 0.2], piece: 15 }
  squash: { name: Butternut squash, nutrients: [42, 1, 9, 0.1] }
  strawberries: { nutrients: [32, 0.7, 6, 0.3] }
  sugar snaps: { name: Sugar snap peas, nutrients: [42, 2.8, 5, 0.2] }
  sweet potatoes: { name: Sweet potato, plural: Sweet potatoes, nutrients: [86, 1.6, 18, 0.1], piece: 230 }
  thyme: { name: Fresh thyme, nutrients: [95, 5.6, 12, 1.7] }
  tomato: { plural: Tomatoes, nutrients: [18, 0.9, 3, 0.2], piece: 100 }
  watercress: { nutrients: [18, 2.6, 0.5, 0.4] }
  yellow pepper: { plural: Yellow peppers, nutrients: [27, 1, 5, 0.2], piece: 150 }

fishAndMeat:
  anchovies: { name: Anchovy fillet, plural: Anchovy fillets, nutrients: [195, 26, 0, 10], piece: 4, contains: [fish] }
  beef mince: { name: Lean beef mince, nutrients: [130, 21.5, 0, 5], contains: [meat] }
  chicken: { name: Chicken breast, plural: Chicken breasts, nutrients: [110, 23.5, 0, 1.6], piece: 150, contains: [meat] }
  chicken thighs: { name: Chicken thigh fillet, plural: Chicken thigh fillets, nutrients: [140, 19, 0, 7], piece: 85, contains: [meat] }
  cod: { name: Cod fillet, plural: Cod fillets, nutrients: [80, 18, 0, 0.7], piece: 140, contains: [fish] }
  haddock: { name: Haddock fillet, plural: Haddock fillets, nutrients: [78, 18, 0, 0.5], piece: 140, contains: [fish] }
  pork mince: { name: Lean pork mince, nutrients: [128, 21, 0, 5], contains: [meat] }
  prawns: { name: Raw peeled king prawns, nutrients: [75, 17, 0, 0.7], contains: [fish] }
  salmon: { name: Salmon fillet, plural: Salmon fillets, nutrients: [205, 21, 0, 13.4], piece: 130, contains: [fish] }
  smoked salmon: { nutrients: [180, 23, 0.5, 9.5], contains: [fish] }
  smoked trout: { nutrients: [150, 23, 0.3, 6.3], contains: [fish] }
  steak: { name: Rump steak, nutrients: [145, 22, 0, 6.3], contains: [meat] }
  trout: { name: Trout fillet, plural: Trout fillets, nutrients: [150, 20, 0, 7.7], piece: 130, contains: [fish] }
  tuna: { name: Tuna steak, plural: Tuna steaks, nutrients: [109, 25, 0, 0.8], piece: 120, contains: [fish] }
  turkey: { name: Turkey breast steak, plural: Turkey breast steaks, nutrients: [106, 24, 0, 1], piece: 140, contains: [meat] }
  turkey mince: { nutrients: [140, 20, 0, 6.7], contains: [meat] }

dairyAndEggs:
  almond milk: { nutrients: [15, 0.5, 0.3, 1.2], ml: 1.02 }
  butter: { nutrients: [740, 0.6, 0.6, 82], ml: 0.95, contains: [dairy] }
  Cheddar: { nutrients: [415, 25, 0.1, 35], contains: [dairy] }
  coconut yogurt: { nutrients: [120, 1, 6, 10], ml: 1.05 }
  cottage cheese: { nutrients: [100, 11, 3.3, 4.6], contains: [dairy] }
  cream cheese: { name: Light cream cheese, nutrients: [150, 7.5, 5, 11], contains: [dairy] }
  crème fraîche: { name: Half-fat crème fraîche, nutrients: [165, 3, 4.5, 15], ml: 1, contains: [dairy] }
  eggs: { name: Egg, plural: Eggs, nutrients: [135, 12.6, 0.3, 9.3], piece: 55, contains: [egg] }
  feta: { nutrients: [270, 16, 1, 22.5], contains: [dairy] }
  goat’s cheese: { name: Soft goat’s cheese, nutrients: [268, 18, 1, 21], contains: [dairy] }
  halloumi: { nutrients: [315, 22, 1.8, 24.5], contains: [dairy] }
  kefir: { nutrients: [58, 3.5, 4.4, 3], ml: 1.03, contains: [dairy] }
  milk: { name: Semi-skimmed milk, nutrients: [48, 3.5, 4.7, 1.7], ml: 1.03, contains: [dairy] }
  mozzarella: { nutrients: [245, 18, 1, 19], contains: [dairy] }
  paneer: { nutrients: [320, 21, 3, 25], contains: [dairy] }
  Parmesan: { nutrients: [400, 33, 0, 29.5], contains: [dairy, rennet] }
  ricotta: { nutrients: [140, 9, 3.5, 10], contains: [dairy] }
  skyr: { nutrients: [62, 10.6, 4, 0.2], ml: 1.05, contains: [dairy] }
  soya milk: { nutrients: [35, 3.3, 0.8, 1.9], ml: 1.03 }
  soya yogurt: { name: Thick soya yogurt, nutrients: [68, 5.8, 2.6, 3.3], ml: 1.05 }
  yogurt: { name: Greek yogurt, nutrients: [95, 9, 3.5, 5], ml: 1.05, contains: [dairy] }

chilled:
  hummus: { nutrients: [255, 7, 11, 19.5] }
  silken tofu: { nutrients: [55, 5.5, 1.5, 3] }
  tempeh: { nutrients: [180, 20, 4, 9] }
  tofu: { name: Firm tofu, nutrients: [130, 14, 1, 7.5] }

bakery:
  corn tortillas: { name: Small corn tortilla, plural: Small corn tortillas, nutrients: [220, 5.7, 41, 2.9], piece: 25 }
  gluten-free bread: { name: Slice of gluten-free bread, plural: Slices of gluten-free bread, nutrients: [260, 5, 40, 7], piece: 38, contains: [egg] }
  naan: { name: Mini naan, plural: Mini naans, nutrients: [285, 8, 49, 6], piece: 50, contains: [gluten, dairy] }
  pittas: { name: Wholemeal pitta, plural: Wholemeal pittas, nutrients: [245, 10, 45, 1.5], piece: 58, contains: [gluten] }
  rye bread: { name: Slice of rye bread, plural: Slices of rye bread, nutrients: [220, 7, 41, 1.7], piece: 45, contains: [gluten] }
  sourdough: { name: Slice of sourdough, plural: Slices of sourdough, nutrients: [245, 9, 47, 1.3], piece: 42, contains: [gluten] }
  wraps: { name: Wholemeal wrap, plural: Wholemeal wraps, nutrients: [285, 9, 46, 6], piece: 62, contains: [gluten] }

grains:
  brown rice: { nutrients: [355, 8, 73, 2.8] }
  bulgur wheat: { nutrients: [345, 12, 66, 1.5], contains: [gluten] }
  couscous: { nutrients: [360, 13, 71, 1.5], contains: [gluten] }
  egg noodles: { nutrients: [360, 12.5, 70, 2.5], contains: [gluten, egg] }
  farfalle: { nutrients: [355, 12.5, 71, 1.5], contains: [gluten] }
  gluten-free granola: { nutrients: [450, 10, 58, 18] }
  gluten-free oats: { nutrients: [372, 12, 60, 7.5] }
  gluten-free pasta: { nutrients: [355, 7, 78, 1.3] }
  granola: { nutrients: [440, 10, 60, 16], contains: [gluten] }
  lentil penne: { name: Red lentil penne, nutrients: [340, 25, 52, 1.8] }
  oats: { name: Porridge oats, nutrients: [372, 12, 60, 7.5], contains: [gluten] }
  penne: { nutrients: [355, 12.5, 71, 1.5], contains: [gluten] }
  quinoa: { nutrients: [365, 14, 59, 6] }
  red lentils: { name: Dried red lentils, nutrients: [330, 24, 52, 1.5] }
  rice: { name: Basmati rice, nutrients: [352, 8, 78, 0.7] }
  rice noodles: { nutrients: [355, 6, 80, 0.6] }
  soba noodles: { nutrients: [345, 14, 68, 1.5], contains: [gluten] }
  spaghetti: { name: Wholewheat spaghetti, nutrients: [345, 13.5, 63, 2.5], contains: [gluten] }
  sushi rice: { nutrients: [350, 6.5, 79, 0.6] }
  tagliatelle: { nutrients: [365, 14, 68, 3.5], contains: [gluten, egg] }

tinsAndJars:
  black beans: { name: Tinned black beans (drained), nutrients: [105, 7.5, 14, 0.6] }
  butter beans: { name: Tinned butter beans (drained), nutrients: [90, 6, 13, 0.5] }
  capers: { nutrients: [23, 2.4, 1.7, 0.9], ml: 0.6 }
  chickpeas: { name: Tinned chickpeas (drained), nutrients: [122, 7.2, 15, 2.6] }
  chipotle paste: { nutrients: [110, 2, 16, 3.5], ml: 1.1 }
  chopped tomatoes: { name: Tinned chopped tomatoes, nutrients: [22, 1.2, 3.8, 0.1] }
  coconut milk: { name: Light coconut milk, nutrients: [73, 0.7, 1.6, 7], ml: 1 }
  green curry paste: { name: Thai green curry paste, nutrients: [110, 2.5, 11, 5.5], ml: 1.1, contains: [fish] }
  harissa: { nutrients: [150, 2.5, 8, 11], ml: 1.05 }
  horseradish: { name: Horseradish sauce, nutrients: [190, 2.5, 18, 12], ml: 1, contains: [egg, dairy] }
  miso: { name: White miso, nutrients: [190, 11, 23, 5.5], ml: 1.15, contains: [gluten] }
  mustard: { name: Dijon mustard, nutrients: [150, 7, 3.5, 11.5], ml: 1.05 }
  olives: { name: Pitted black olives, nutrients: [160, 1, 1, 16] }
  passata: { nutrients: [30, 1.4, 5, 0.2] }
  Puy lentils: { name: Cooked Puy lentils, nutrients: [140, 10.5, 18, 1.5] }
  tikka paste: { nutrients: [240, 3.5, 8, 20], ml: 1.05 }

nutsAndSeeds:
  almond butter: { nutrients: [625, 22, 7, 55], ml: 1.05 }
  almonds: { name: Flaked almonds, nutrients: [610, 21, 7, 53] }
  apricots: { name: Dried apricots, nutrients: [215, 3.4, 46, 0.5] }
  cashews: { nutrients: [575, 18, 24, 45] }
  chia seeds: { nutrients: [450, 17, 8, 31], ml: 0.7 }
  coconut: { name: Desiccated coconut, nutrients: [630, 6, 7, 62] }
  dates: { name: Pitted dates, nutrients: [285, 2.3, 66, 0.3] }
  flaxseed: { name: Ground flaxseed, nutrients: [510, 19, 2, 42], ml: 0.5 }
  hazelnuts: { nutrients: [650, 15, 6, 62] }
  peanut butter: { nutrients: [605, 26, 12, 49], ml: 1.05 }
  peanuts: { name: Unsalted peanuts, nutrients: [590, 26, 10, 48] }
  pecans: { nutrients: [700, 9, 5, 71] }
  pine nuts: { nutrients: [690, 14, 4, 68] }
  pistachios: { name: Shelled pistachios, nutrients: [575, 20, 17, 46] }
  pumpkin seeds: { nutrients: [570, 29, 6, 47] }
  sesame seeds: { nutrients: [600, 18, 4, 55], ml: 0.6 }
  tahini: { nutrients: [630, 21, 5, 57], ml: 1 }
  walnuts: { nutrients: [685, 15, 4, 67] }

cupboard:
  baking powder: { name: Gluten-free baking powder, nutrients: [100, 0, 25, 0], ml: 0.9 }
  balsamic vinegar: { nutrients: [88, 0.5, 18, 0], ml: 1.06 }
  buckwheat flour: { nutrients: [345, 12.5, 65, 3] }
  cacao: { name: Cacao powder, nutrients: [330, 23, 14, 14], ml: 0.45 }
  chocolate: { name: Dairy-free dark chocolate, nutrients: [570, 8, 35, 42] }
  cornflour: { nutrients: [355, 0.5, 88, 0.1], ml: 0.55 }
  crackers: { name: Seeded crackers, nutrients: [450, 13, 55, 18], contains: [gluten] }
  espresso powder: { nutrients: [120, 15, 10, 0.2], ml: 0.4 }
  fish sauce: { nutrients: [50, 9, 3.5, 0], ml: 1.2, contains: [fish] }
  flour: { name: Plain flour, nutrients: [350, 10, 73, 1.3], ml: 0.55, contains: [gluten] }
  gram flour: { nutrients: [370, 22, 50, 6.5], ml: 0.5 }
  honey: { nutrients: [320, 0.3, 80, 0], ml: 1.4, contains: [honey] }
  maple syrup: { nutrients: [262, 0, 66, 0], ml: 1.32 }
  matcha: { name: Matcha powder, nutrients: [280, 28, 10, 5], ml: 0.4 }
  nutritional yeast: { nutrients: [345, 48, 14, 4.5], ml: 0.33 }
  olive oil: { nutrients: [895, 0, 0, 99.5], ml: 0.91 }
  protein powder: { name: Vanilla whey protein, nutrients: [390, 76, 8, 6], contains: [dairy] }
  rapeseed oil: { nutrients: [895, 0, 0, 99.5], ml: 0.91 }
  rice vinegar: { nutrients: [20, 0, 1, 0], ml: 1 }
  sesame oil: { nutrients: [895, 0, 0, 99.5], ml: 0.91 }
  soy sauce: { nutrients: [60, 8, 6, 0], ml: 1.15, contains: [gluten] }
  sriracha: { nutrients: [100, 2, 20, 1], ml: 1.1 }
  stock cube: { name: Gluten-free vegetable stock cube, plural: Gluten-free vegetable stock cubes, nutrients: [270, 6, 22, 17], piece: 10 }
  tamari: { name: Gluten-free tamari, nutrients: [62, 10, 5, 0], ml: 1.15 }
  vanilla: { name: Vanilla extract, nutrients: [130, 0, 30, 0], ml: 0.9 }
  wine vinegar: { name: Red wine vinegar, nutrients: [19, 0, 0.3, 0], ml: 1 }

spices:
  cardamom: { name: Ground cardamom, nutrients: [311, 11, 40, 7], ml: 0.4 }
  chilli flakes: { nutrients: [318, 12, 29, 15], ml: 0.4 }
  cinnamon: { name: Ground cinnamon, nutrients: [247, 4, 28, 1.2], ml: 0.5 }
  cumin: { name: Ground cumin, nutrients: [400, 18, 34, 22], ml: 0.45 }
  garam masala: { nutrients: [380, 15, 40, 15], ml: 0.45 }
  ground ginger: { nutrients: [335, 9, 58, 4], ml: 0.4 }
  oregano: { name: Dried oregano, nutrients: [265, 9, 26, 4.3], ml: 0.2 }
  paprika: { name: Smoked paprika, nutrients: [290, 14, 19, 13], ml: 0.45 }
  ras el hanout: { nutrients: [340, 12, 35, 12], ml: 0.45 }
  turmeric: { name: Ground turmeric, nutrients: [312, 10, 44, 3.3], ml: 0.6 }
  za’atar: { nutrients: [370, 12, 18, 23], ml: 0.45 }

frozen:
  açaí: { name: Frozen açaí purée, nutrients: [65, 1.3, 1.5, 5.2] }
  edamame: { name: Frozen edamame beans, nutrients: [125, 11.5, 5, 5.5] }
  frozen berries: { name: Frozen mixed berries, nutrients: [42, 1, 7, 0.3] }
  frozen mango: { nutrients: [62, 0.7, 14, 0.2] }
  frozen raspberries: { nutrients: [40, 1.2, 5, 0.5] }
  peas: { name: Frozen peas, nutrients: [75, 5.5, 9.5, 0.7] }
  sweetcorn: { name: Frozen sweetcorn, nutrients: [90, 3.2, 15, 1.5] }
