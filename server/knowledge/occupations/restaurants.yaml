# Kitchens, restaurants, bars and catering.
- id: chef
  name: Chef
  plural: chefs
  near: [cook, restaurant-manager]
  titles: [chef, sous chef, chef de partie, commis chef, chef owner, chef patron, private chef, personal chef, development chef, research chef, corporate chef, banquet chef, sushi chef, kitchen manager, küchenchef, chef cuisinier, jefe de cocina, chefe de cozinha, chef ejecutivo, chef kok, küchenleiter, second de cuisine, capo cuoco, executive sous, boh manager, back of house manager]
  heads: [executive chef, head chef, chef de cuisine, culinary director]
  areas: [culinary]
  at:
    - { industries: [restaurants, hotels, catering], titles: [cdp, kitchen, commis] }
    - { industries: [hotels, restaurants], titles: [executive sous] }
  industries: [restaurants]
  duty: plan menus and run kitchens
  leads: write the menu and choose food suppliers
  terms: [menu development, food cost, fine dining, michelin, tasting menu, recipe development, menu costing, seasonal menu, kitchen brigade, farm to table, a la carte, rosette, sous vide, private dining, plating, supper club, nose to tail, french cuisine, menu design, cooking]
  buys: [ingredients, fresh produce, meat, seafood, kitchen equipment, speciality food, olive oil, cheese, spices, knives, bread]

- id: pastry-chef
  name: Pastry chef
  plural: pastry chefs
  is: chef
  near: [baker]
  titles: [pastry chef, executive pastry chef, head pastry chef, pâtissier, pastry cook, pastry sous chef, konditor, konditorin, pastelero, pasticcere, pâtissière, confeiteiro, banketbakker]
  areas: [pastry]
  duty: create desserts and pastries
  terms: [patisserie, plated dessert, chocolate work, laminated dough, sugar work, entremet, macaron, choux, ganache, petit four, dessert menu, afternoon tea, viennoiserie, chocolate tempering, showpiece, sorbet, puff pastry, wedding cake]
  buys: [chocolate, dairy, pastry ingredients]

- id: cook
  name: Cook
  plural: cooks
  near: [chef]
  titles: [cook, line cook, prep cook, grill cook, kitchen assistant, kitchen porter, kitchen hand, dishwasher, catering assistant, food service worker, pizzaiolo, cuisinier, cocinero, koch, köchin, cuoco, cozinheiro, cocinera, kok, sandwich artist]
  duty: prepare food and keep kitchens running
  terms: [food prep, mise en place, food hygiene, batch cooking, kitchen station, grill station, sauté, fryer, short order, pot wash, knife skills, servsafe, prep list, family meal, meal prep, garde manger, portioning, cooking]

- id: restaurant-manager
  name: Restaurant manager
  plural: restaurant managers
  near: [restaurateur, food-beverage-manager]
  titles: [restaurant manager, restaurant general manager, cafe manager, coffee shop manager, maitre d, dining room manager, restaurant supervisor, restaurant director, gerente de restaurante, directeur de restaurant, restaurantleiter, jefe de sala, maître d'hôtel, responsabile di sala]
  areas: [restaurant operations]
  at:
    - { industries: [restaurants], titles: [general manager, gm, manager, assistant manager, assistant general manager, agm, floor manager, shift manager, store manager, front of house, foh, area manager, district manager, area coach, shift lead, shift leader, shift supervisor] }
  industries: [restaurants]
  duty: run a restaurant's service, staff and takings
  leads: run restaurants and choose their suppliers
  terms: [front of house, table turn, labour cost, reservations, staff rota, covers per night, prime cost, opentable, toast pos, servsafe, quick service, casual dining, drive thru, average check, server training, pre shift, tip pool, dining room]
  buys: [point of sale, reservation system, staff scheduling, food delivery, linen service, restaurant supplies]

- id: restaurateur
  name: Restaurateur
  plural: restaurateurs
  is: business-owner
  near: [restaurant-manager, chef]
  titles: [restaurateur, restauranteur, restaurant owner, restaurant operator, cafe owner, coffee shop owner, bar owner, pub owner, publican, pub landlord, food truck owner, gastronom, ristoratore, hostelero, pizzeria owner, horecaondernemer]
  at:
    - { industries: [restaurants], titles: [owner, co owner, proprietor, managing partner, operator, owner operator, franchisee, landlord, licensee] }
  industries: [restaurants]
  duty: own places to eat or drink and set their course
  leads: choose the sites, menus and suppliers
  terms: [restaurant opening, restaurant concept, liquor licence, food cost, restaurant lease, restaurant group, independent restaurant, ghost kitchen, food truck, bistro, gastropub, prime cost, pizzeria, open a restaurant, delivery commission, neighbourhood restaurant, restaurant expansion, multi unit restaurant]
  buys: [point of sale, ingredients, wine, beer, coffee, kitchen equipment, reservation system]

- id: food-beverage-manager
  name: Food and beverage manager
  plural: food and beverage managers
  near: [restaurant-manager, chef, bar-manager]
  titles: [food and beverage manager, banquet manager, banqueting manager]
  areas: [food and beverage, f&b, banqueting, restaurants and bars, alimentos y bebidas, restauration]
  at:
    - { industries: [hotels, casinos, cruises, golf], titles: [outlet, banquet, dining] }
    - { industries: [hotels], titles: [c&b, conference and banqueting, chief steward] }
  industries: [hotels]
  duty: run a venue's restaurants, bars and banquets
  leads: own food and drink budgets and pick suppliers
  terms: [banqueting, room service, beverage cost, menu pricing, outlet revenue, f&b outlets, in room dining, minibar, menu engineering, banquet event order, breakfast service, outlet concept, f&b revenue, stewarding, capture rate, all day dining, pool bar, beverage margin]
  buys: [wine, spirits, coffee, food supplies, tableware, point of sale]

- id: catering-manager
  name: Catering manager
  plural: catering managers
  near: [food-beverage-manager, chef]
  titles: [catering manager, caterer, canteen manager, cafeteria manager, chef manager, dietary manager, school nutrition director, traiteur]
  areas: [catering, food service, foodservice, dining services, school nutrition, child nutrition, food and nutrition, food and nutrition services]
  at:
    - { industries: [catering], titles: [owner, general manager, unit manager] }
    - { industries: [senior-care, education], areas: [dining] }
  industries: [catering]
  duty: feed large groups on time and on budget
  leads: own catering budgets and supplier contracts
  terms: [contract catering, event catering, school meals, buffet, menu cycle, corporate catering, wedding catering, canapé, staff restaurant, patient meals, school lunch, meal count, campus dining, drop off catering, office lunch, central kitchen, cook chill, cost per meal]
  buys: [food supplies, catering equipment, disposables]

- id: bar-manager
  name: Bar manager
  plural: bar managers
  near: [bartender, sommelier]
  titles: [bar manager, beverage director, beverage manager, bar director, pub manager, taproom manager, nightclub manager, head of bars, tasting room manager, cellar door manager]
  at:
    - { industries: [bars], titles: [general manager, gm, manager] }
    - { industries: [restaurants, hotels], titles: [beverage] }
  industries: [bars]
  duty: run bars and choose what they pour
  leads: set the drinks list and pick its suppliers
  terms: [cocktail menu, drinks list, pour cost, cellar management, draught beer, bar program, back bar, wet sales, keg, personal licence, spirits list, happy hour, line cleaning, tap list, beverage program, bottle service, bar stock, late licence]
  buys: [spirits, beer, wine, soft drinks, glassware]

- id: sommelier
  name: Sommelier
  plural: sommeliers
  near: [bar-manager, winemaker]
  titles: [sommelier, head sommelier, master sommelier, wine director, wine steward, master of wine, wine educator, wine consultant, head of wine, cicerone, sommelière, sumiller]
  duty: choose wine lists and guide guests through them
  leads: decide which wines are listed
  terms: [wine list, wine pairing, wset, wine tasting, fine wine, by the glass, blind tasting, wine cellar, burgundy, bordeaux, wine program, decanting, natural wine, champagne, en primeur, wine service, wine buying, sake pairing]
  buys: [wine, glassware]

- id: bartender
  name: Bartender
  plural: bartenders
  near: [bar-manager]
  titles: [bartender, mixologist, barman, barmaid, barback, bar staff, head bartender, barkeeper, coctelero]
  duty: mix and serve drinks
  terms: [cocktail, mixology, bar service, drinks recipe, speed rail, craft cocktail, classic cocktail, mocktail, free pour, garnish, mobile bar, speakeasy, pulling pints, bitters, cocktail class, bartending, signature drink, flair bartending]

- id: barista
  name: Barista
  plural: baristas
  near: [coffee-roaster]
  titles: [barista, head barista, barista trainer, coffee trainer]
  industries: [cafes]
  duty: make and serve coffee
  terms: [espresso, latte art, pour over, specialty coffee, milk steaming, dialing in, flat white, cappuccino, espresso machine, v60, cold brew, la marzocco, aeropress, coffee grinder, brew bar, filter coffee, coffee extraction, coffee cart]

- id: waiter
  name: Waiter
  plural: waiters
  near: [restaurant-manager]
  titles: [waiter, waitress, waitstaff, wait staff, food server, head waiter, chef de rang, food runner, busser, banquet server, camarero, camarera, mesero, kellner, kellnerin, serveur, serveuse, cameriere, garçom]
  at:
    - { industries: [restaurants, hotels, catering], titles: [server, host, hostess, captain, steward, crew member, team member] }
  duty: serve guests at their tables
  terms: [table service, silver service, order taking, guest service, menu knowledge, waiting tables, tableside, side work, tray service, daily specials, bussing, plate carrying, serving guests, table setting, wine service, dining room, running food, taking food orders]
