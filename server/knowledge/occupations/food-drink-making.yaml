# Making wine, beer, spirits and food.
- id: winemaker
  name: Winemaker
  plural: winemakers
  near: [viticulturist, sommelier]
  titles: [winemaker, wine maker, vintner, oenologist, enologist, cellar master, cellar hand, vigneron, winery owner, winery manager, cider maker, winzer, enólogo, enóloga, oenologue, kellermeister, maître de chai, viticoltore, winzerin]
  areas: [winemaking]
  at:
    - { industries: [wineries], titles: [owner, proprietor, cellar manager, production manager] }
  industries: [wineries]
  duty: turn grapes into wine and blend it
  leads: set a winery's style and choose its suppliers
  terms: [vinification, barrel ageing, malolactic, crush pad, pinot noir, chardonnay, cabernet, natural wine, sparkling wine, lees, cuvée, appellation, wine fermentation, custom crush, oak barrel, oenology, wine blending, wine vintage]
  buys: [barrels, bottles, corks, winery equipment, grapes]

- id: viticulturist
  name: Viticulturist
  plural: viticulturists
  is: farmer
  near: [winemaker]
  titles: [viticulturist, viticulturalist, vineyard manager, grape grower, winegrower, wine grower, vineyard owner, viticulteur, viticultor]
  areas: [viticulture, vineyard operations]
  industries: [wineries]
  duty: grow grapes and decide when to pick
  terms: [canopy management, grapevine, rootstock, terroir, grape harvest, veraison, trellis, vine pruning, powdery mildew, brix, phylloxera, vineyard planting, biodynamic, budbreak, smoke taint, grape growing, frost protection, vine health]
  buys: [vineyard equipment, irrigation, crop protection]

- id: brewer
  name: Brewer
  plural: brewers
  near: [distiller]
  titles: [brewer, head brewer, brewmaster, master brewer, craft brewer, brewery manager, brewery owner, cellarman, maltster, braumeister, brauer, brasseur, cervecero, brouwer, birraio, cervejeiro]
  areas: [brewing]
  at:
    - { industries: [breweries], titles: [owner, production manager] }
  industries: [breweries]
  duty: brew beer and keep each batch consistent
  leads: set the beer range and choose ingredients
  terms: [craft beer, hops, malt, fermentation, brewhouse, canning, wort, mash tun, dry hopping, ipa, lager, cask ale, kegging, yeast propagation, beer recipe, sour beer, contract brewing, brite tank, stout]
  buys: [hops, malt, yeast, kegs, cans, brewing equipment]

- id: distiller
  name: Distiller
  plural: distillers
  near: [brewer]
  titles: [distiller, master distiller, head distiller, master blender, distillery manager, whisky maker, stillman, destillateur, maestro tequilero]
  areas: [distilling]
  at:
    - { industries: [distilleries], titles: [owner, blender, production manager] }
  industries: [distilleries]
  duty: distil, age and blend spirits
  terms: [whisky, gin, pot still, cask maturation, botanicals, single malt, bourbon, rum, vodka, column still, new make, mash bill, craft spirits, agave, spirit blending, cask finish, bonded warehouse, liqueur]
  buys: [casks, bottles, grain, stills]

- id: coffee-roaster
  name: Coffee roaster
  plural: coffee roasters
  near: [barista]
  titles: [coffee roaster, roaster, head roaster, roastmaster, q grader, green coffee buyer, coffee buyer, tea taster, tea blender, head of coffee, director of coffee]
  industries: [coffee-tea]
  duty: source, taste and prepare coffee or tea for sale
  terms: [cupping, green coffee, roast profile, specialty coffee, single origin, coffee roasting, direct trade, cropster, probat, arabica, robusta, espresso blend, microlot, sample roasting, coffee sourcing, loose leaf, tea blending, wholesale coffee]
  buys: [green coffee, roasting equipment, coffee packaging]

- id: baker
  name: Baker
  plural: bakers
  near: [pastry-chef]
  titles: [baker, head baker, artisan baker, master baker, bakery manager, bakery owner, cake decorator, cake maker, cake designer, boulanger, bäcker, panadero, panettiere, bakker, padeiro, bäckermeister, boulangère]
  at:
    - { industries: [bakeries], titles: [owner] }
  industries: [bakeries]
  duty: bake bread, cakes and pastries
  terms: [sourdough, viennoiserie, wedding cake, baking, bread, croissant, levain, deck oven, baguette, celebration cake, fondant, buttercream, cupcake, brioche, bagel, birthday cake, bread dough, dough proofing]
  buys: [flour, ovens, bakery ingredients, food packaging]

- id: butcher
  name: Butcher
  plural: butchers
  near: [artisan-food-maker]
  titles: [butcher, meat cutter, master butcher, fishmonger, charcutier, slaughterman, meat manager, metzger, boucher, carnicero, macellaio, slager, fleischer]
  areas: [butchery]
  duty: cut and prepare meat or fish for sale
  terms: [carcass, dry ageing, charcuterie, sausage making, filleting, whole animal, deboning, primal cut, meat counter, meat curing, abattoir, brisket, meat cutting, game meat, bacon, salami, fish counter, halal meat]
  buys: [meat, butchery equipment]

- id: artisan-food-maker
  name: Artisan food maker
  plural: artisan food makers
  near: [food-scientist, baker]
  titles: [artisan food maker, cheesemaker, cheese maker, chocolatier, chocolate maker, confectioner, ice cream maker, food producer, miller, affineur, fromager, käser]
  duty: make speciality foods in small batches
  terms: [small batch, cheesemaking, bean to bar, farmers market, artisan food, affinage, raw milk, chocolate tempering, gelato, hot sauce, fermented food, kombucha, stone milled, cottage food, bonbon, chutney, farmhouse cheese, jam making]
  buys: [ingredients, food packaging, co packing]

- id: food-scientist
  name: Food scientist
  plural: food scientists
  near: [food-safety-manager, research-development]
  titles: [food scientist, food technologist, flavourist, flavor chemist, sensory scientist, food engineer, dairy technologist, beverage technologist, food product developer, beverage developer, lebensmitteltechnologe, tecnólogo de alimentos, ingeniero de alimentos]
  areas: [food science, food technology, sensory science]
  at:
    - { industries: [food-drink], titles: [product developer, product development, npd, r&d, r&d manager, new product development, npd manager, technologist] }
  duty: develop recipes that can be made at scale
  leads: own the product pipeline and pick ingredients
  terms: [shelf life, food formulation, sensory panel, reformulation, plant based, nutrition label, water activity, emulsifier, clean label, sugar reduction, recipe scale up, benchtop, pasteurisation, retort, flavour development, texture analysis, alternative protein, functional ingredient, food extrusion]
  buys: [ingredients, flavours, pilot plant services]

- id: food-safety-manager
  name: Food safety manager
  plural: food safety managers
  near: [quality, food-scientist, environmental-health-officer]
  titles: [food safety manager, haccp coordinator, sqf practitioner, food safety auditor, pcqi]
  areas: [food safety, fsqa, food safety and quality]
  at:
    - { industries: [food-manufacturing, food-distribution], titles: [technical manager, technical director, head of technical, hygiene, sanitation] }
  duty: keep food safe, traceable and ready for audit
  leads: own food safety and approve suppliers
  terms: [haccp, brcgs, sqf, allergen, fsma, traceability, product recall, gfsi, fssc 22000, iso 22000, brc audit, salsa accreditation, listeria, preventive controls, mock recall, food defense, food fraud, ssop, foreign body, pathogen testing]
  buys: [food testing, traceability software, hygiene chemicals, temperature monitoring]
