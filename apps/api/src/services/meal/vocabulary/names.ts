import { list } from './list';

/** Simple foods that share a plate, so that a part of the picture may be named as one of them. */
export const PLATE_FOODS = list(`
  Apple, Pear, Banana, Orange, Mixed berries, Strawberries, Blueberries, Raspberries, Blackberries, Grapes, Pineapple
  Cantaloupe, Honeydew melon, Watermelon, Kiwi, Mango, Avocado, Olives, Almonds, Walnuts
  Asparagus, Broccoli, Cauliflower, Brussels sprouts, Carrots, Cucumber, Tomato, Cherry tomatoes, Bell pepper, Zucchini
  Mushrooms, Green beans, Peas, Sweetcorn, Corn on the cob, Spinach, Mixed greens, Side salad, Coleslaw
  Roasted vegetables, French fries, Sweet potato fries, Roast potatoes, Mashed potatoes, Baked potato, Hash browns
  Sweet potato, White rice, Brown rice, Quinoa, Plain noodles, Baked beans, Black beans, Refried beans
  Bread, Toast, Bread roll, Bagel, Naan, Pita, Garlic bread, Oatmeal
  Scrambled eggs, Fried egg, Boiled egg, Bacon, Sausages, Ham, Chicken breast, Grilled salmon, Steak, Tofu, Cheese
`);

/**
 * What people call the foods that they eat most. These win against a look-alike from the long tail of the tables.
 * A name that the tables lack must be one that the menu estimator understands.
 */
export const EVERYDAY_FOODS = list(`
  Hamburger, Cheeseburger, Veggie burger, Hot dog, Corn dog, Sandwich, Club sandwich, Grilled cheese sandwich, BLT
  Fried chicken sandwich, Pulled pork sandwich, Lobster roll, Cheesesteak, Reuben, Panini, Wrap, Chicken wrap
  Chicken wings, Chicken nuggets, Chicken tenders, Fried chicken, Roast chicken, Grilled chicken, Mozzarella sticks
  Filet mignon, Prime rib, Roast beef, Baby back ribs, Pork chops, Lamb chops, Smoked brisket, Pulled pork, Meatloaf
  Meatballs, Meat skewers, Chicken skewers, Beef stew, Chili, Roast turkey, Roast duck, Schnitzel, Shepherd's pie
  Macaroni and cheese, Poutine, Nachos, Deviled eggs, Chicken pot pie, Stuffed peppers, Cabbage rolls, Sausage roll
  Omelette, Frittata, Eggs Benedict, Pancakes, Waffles, French toast, Breakfast burrito, Breakfast sandwich, Quiche
  Avocado toast, Full English breakfast, Huevos rancheros, Shakshuka, Yogurt parfait, Açaí bowl
  Onion rings, Tortillas, Pizza slice, Granola, Breakfast cereal, Plain yogurt, Egg, Poached eggs
  Pizza, Pepperoni pizza, Margherita pizza, Calzone, Pasta, Spaghetti, Spaghetti bolognese, Spaghetti carbonara
  Spaghetti and meatballs, Pasta with tomato sauce, Pasta al pesto, Fettuccine Alfredo, Chicken Alfredo, Seafood pasta
  Lasagna, Ravioli, Tortellini, Gnocchi, Risotto, Bruschetta, Arancini, Chicken parmesan, Eggplant parmesan
  Salad, Caesar salad, Greek salad, Caprese salad, Beet salad, Cobb salad, Chicken salad, Tuna salad, Pasta salad
  Potato salad, Seaweed salad, Fruit salad, Buddha bowl, Poke bowl, Cheese plate, Charcuterie board
  Soup, Tomato soup, Chicken soup, Vegetable soup, Lentil soup, Pumpkin soup, Mushroom soup, French onion soup
  Clam chowder, Lobster bisque, Minestrone, Borscht, Gazpacho, Goulash, Gumbo, Jambalaya
  Fish and chips, Grilled fish, Fried fish, Grilled shrimp, Fried shrimp, Shrimp and grits, Lobster
  Crab cakes, Crab legs, Fried calamari, Grilled octopus, Mussels, Oysters, Scallops, Ceviche, Smoked salmon
  Tuna tartare, Beef tartare, Beef carpaccio, Foie gras, Escargots, Croque madame, Ratatouille, Liver and onions
  Paella, Tortilla española, Patatas bravas, Croquettes, Pierogi, Soft pretzel, Moussaka, Gyro, Souvlaki
  Tacos, Burrito, Burrito bowl, Quesadilla, Chicken quesadilla, Enchiladas, Fajitas, Tamales, Taquitos, Chilaquiles
  Guacamole, Empanadas, Arepa, Rice and beans, Jerk chicken, Jollof rice, Tagine, Couscous, Injera
  Kebab, Döner kebab, Shawarma, Kofta, Falafel, Hummus, Tabbouleh, Dolmades, Kibbeh, Lahmacun, Börek, Manakish, Kabsa
  Curry, Chicken curry, Lamb curry, Fish curry, Vegetable curry, Butter chicken, Chicken tikka masala, Chicken tikka
  Tandoori chicken, Seekh kebab, Biryani, Pulao, Dal, Dal makhani, Chana masala, Palak paneer, Paneer butter masala
  Kadai paneer, Chole bhature, Pav bhaji, Vada pav, Pani puri, Samosa, Pakora, Onion bhaji, Dosa, Masala dosa, Idli
  Medu vada, Dhokla, Poha, Upma, Chapati, Paratha, Kathi roll, Momos, Thali, Haleem, Nihari, Jalebi, Gulab jamun, Kulfi, Kheer
  Fried rice, Noodles, Noodle soup, Chow mein, Chicken stir-fry, Beef stir-fry, Vegetable stir-fry, Beef and broccoli
  Orange chicken, Kung pao chicken, Sweet and sour pork, Mapo tofu, Peking duck, Char siu, Hot pot, Congee, Dumplings
  Spring rolls, Egg roll, Steamed bun, Wonton soup, Hot and sour soup, Mooncake
  Sushi, Sashimi, Ramen, Udon, Soba, Miso soup, Gyoza, Tempura, Edamame, Takoyaki, Okonomiyaki, Tonkatsu, Katsu curry
  Chicken teriyaki, Yakitori, Onigiri, Bento, Bibimbap, Bulgogi, Tteokbokki, Japchae, Gimbap, Kimchi
  Pad Thai, Green curry, Red curry, Yellow curry, Panang curry, Tom yum, Coconut soup, Papaya salad, Mango sticky rice
  Pho, Banh mi, Summer rolls, Satay, Laksa, Nasi goreng, Nasi lemak, Rendang
  Cake, Chocolate cake, Carrot cake, Red velvet cake, Cheesecake, Strawberry shortcake, Cupcake, Brownie, Apple pie
  Pumpkin pie, Pecan pie, Fruit tart, Egg tart, Bread pudding, Rice pudding, Chocolate mousse, Crème brûlée, Flan
  Panna cotta, Tiramisu, Cannoli, Baklava, Knafeh, Halwa, Churros, Beignets, Sweet crêpe, Ice cream, Frozen yogurt, Sundae
  Mochi, Doughnut, Muffin, Cookie, Macaron, Éclair, Croissant, Cinnamon roll, Danish pastry, Scone, Banana bread
  Baguette, Chocolate bar, Candy, Potato chips, Popcorn, Crackers, Peanuts, Cashews, Pistachios, Mixed nuts
  Coffee, Espresso, Latte, Cappuccino, Iced coffee, Tea, Chai, Bubble tea, Hot chocolate, Glass of milk, Milkshake
  Smoothie, Orange juice, Lemonade, Cola, Beer, Red wine, White wine, Cocktail
  Mandarin, Grapefruit, Lemon, Lime, Cherries, Peach, Nectarine, Apricots, Plums, Figs, Dates, Papaya, Pomegranate
  Passion fruit, Lychees, Guava, Persimmon, Coconut, Cabbage, Celery, Eggplant, Kale, Lettuce, Beets, Radishes, Pumpkin
  Okra, Artichoke, Onion, Garlic, Ginger, Leek, Potatoes, Chickpeas, Lentils
`);

/** Entries that a menu needs but that name no sight: a kind of order, a sauce alone, or words for something else. */
export const NOT_SIGHTS = list(`
  Bowl, Platter, Skillet, Bites, Dip, Sampler, Dessert, Roast, Melt, Sub, Hash, Scramble, Masala, Clay pot, Dry pot
  Salt and pepper, Sweet and sour, Happy family, Dragon and phoenix, Money bags, Swimming rama, Run down, Red red
  Ants climbing a tree, Crying tiger, Morning glory, Special roll, Salmon lover, Short stack, Red-braised dish
  Chicken plate, Fish plate, Beef plate, Pork plate, Lamb plate, Veal plate, Duck plate, Shrimp plate, Vegetable plate
  Madras, Gatsby, Gringa, Completo, Bombas, Handi, Che, Mont Blanc, Dame blanche, Cow foot, Spirits, Highball
  Cosmopolitan, Boston roll, Alaska roll, Las Vegas roll, Naruto roll, Buddha's delight, Cabrito, Navajas, Pathia
  Burger, Waffle, Skewers, Grilled cheese, Carbonara, Cheese board, Steak tartare, Tartare, Carpaccio, Bisque
  Pasta al pomodoro, Seared scallops, Steamed mussels, Tikka masala, Kung pao, Teriyaki, Som tam
`);

/** Foods that much of the English-speaking world knows by another name. Diners are shown both. */
export const OTHER_NAMES: Readonly<Record<string, string>> = {
  Eggplant: 'aubergine',
  Zucchini: 'courgette',
  Beets: 'beetroot',
  Doughnut: 'donut',
  Chapati: 'roti',
  Mandarin: 'satsuma',
  'Bell pepper': 'capsicum',
  'Potato chips': 'crisps',
  Oatmeal: 'porridge',
};
