import { list } from './list';

export const MENUS = list(`
  a restaurant menu, a printed menu with prices, a chalkboard menu, a menu board, a takeaway menu flyer
  a menu page with pictures of dishes and prices, a pizzeria menu, a dessert menu, a drinks menu, a cafe menu
`);

/** What else a camera gets pointed at. A picture that is nearer to one of these than to any food is refused. */
export const NOT_FOOD = list(`
  a page of text, a receipt, a book
  a screenshot, a nutrition facts label, a barcode, a poster, a sign, a map, a logo, a drawing, a painting, a pattern
  an empty plate, an empty bowl, an empty cup, an empty glass, an empty table, dirty dishes, cutlery, a napkin, a pan, a pot
  a kitchen, a kitchen appliance, a restaurant interior, a shop front, a room, a bathroom, an office, a bed, a sofa, a chair
  furniture, a lamp, a door, a window, a curtain, a blank wall, a floor, a ceiling, a carpet, fabric, a blurry picture, darkness
  a person, a face, a selfie, a group of people, a child, a hand, feet, clothes, a hat, shoes, a bag, jewelry, a watch, glasses
  a dog, a cat, a bird, a live hen, a duck swimming, a horse, a cow, a sheep, a pig on a farm, a rabbit, a rodent, a monkey
  a wild animal, a bear, a deer, an insect, a butterfly, a spider, a snake, a lizard, a frog, a turtle, a snail in a garden
  a fish swimming, a man holding a fish, a sea creature underwater, a crab on a beach, a coral reef, a seashell
  a flower, a plant, a tree, a wild fungus in a forest, grass, a field, a garden, a mountain, a beach, a lake, the sky, a rock
  a street, a building, a house, a church, a bridge, a fence, a car, a truck, a bus, a train, a bicycle, a boat, an airplane
  a phone, a computer, a keyboard, a television, a camera, an electronic device, a machine, a tool, a weapon, a clock
  a musical instrument, a toy, a ball, sports equipment, people playing sport, a statue, a vase, a candle, a basket, a box
  a container, an empty bottle, cosmetics, soap, pills, a cleaning product, stationery, money, a household object, rubbish
`);
