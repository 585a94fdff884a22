# Agriculture: farms, their suppliers and those who buy their crops.
- id: agriculture
  name: Agriculture
  one: an agricultural business
  field: agriculture
  near: [food-drink]
  names: [agriculture, agribusiness, agricultural, ag, agri, agrifood, agri food, agriculture forestry fishing and hunting, food and agriculture, agri business, ag sector, agricultural sector, agriculture and farming, farming ranching forestry]
  cues: [agriculture, agricultural, agri, agro, agribusiness, agricola, agrar, agropecuaria]
  hints: [rural, harvest]
  terms: [crop, harvest, livestock, soil health, irrigation, acreage, regenerative agriculture, smallholder, farmland, growing season, agronomy, crop production, food security, farm income, farm policy, farm bill, extension service, sustainable farming, agroecology, agroforestry, permaculture, soil carbon, soil fertility, drought, water rights, farm gate, post harvest, planting season, commodity crops, specialty crops, plant breeding, animal husbandry, rural economy, farm credit, agricultural land, growers, food systems, cash crop, crop loss, land stewardship]
  buyers: [farmer]

- id: farms
  name: Farms
  parent: agriculture
  one: a farming business
  field: farming
  names: [farms, farming, family farm, farm business, organic farm, farming operation, farm operation, mixed farm, farm estate, farming company, farming business, smallholding, commercial farm]
  cues: [farms, farming, family farm, fazenda, finca, ferme, bauernhof, homestead, farmstead]
  hints: [acres, estate, organics, pastures]
  terms: [tractor, harvest, pasture, farm labor, crop rotation, barn, farm subsidy, organic certification, hectare, farm shop, farm management, farm workers, farmhand, farmyard, farm succession, tenant farming, contract farming, share farming, farm diversification, agritourism, farmers market, farm stand, veg box, community supported agriculture, free range, pasture raised, hay, straw, manure, slurry, paddock, farm assurance, red tractor, h 2a, countryside stewardship, farm buildings, organic farming, regenerative farming, working farm, field drainage]
  buyers: [farmer]

- id: crop-farms
  name: Crop farms
  parent: farms
  one: a crop farm
  field: growing crops
  near: [grain-trading]
  names: [crop farms, arable farm, arable farming, grain farm, row crop farm, crop production, crop farming, broadacre, vegetable farm, grain grower, potato grower, vegetable grower, cotton farm, rice farm, wheat farm, corn farm, arable]
  cues: [grain farms, arable, potato farms, cropping, plantations, rice farms, vegetable farms, tea estate]
  hints: [growers, grain, potato]
  terms: [wheat, corn, soybean, barley, canola, potato, cover crop, no till, combine harvester, crop yield, sugar cane, cotton, maize, oats, sorghum, oilseed rape, sugar beet, sunflower, lentils, chickpeas, field peas, peanuts, alfalfa, onions, carrots, row crop, cereal crops, combinable crops, root crops, winter wheat, malting barley, direct drilling, strip till, crop spraying, bushel, dryland, irrigated crops, weed control, seedbed, grain bin, paddy, oil palm]
  buyers: [crop-farmer, agronomist]

- id: dairy-farms
  name: Dairy farms
  parent: farms
  one: a dairy farm
  field: dairy farming
  near: [dairy-processing, livestock-farms]
  names: [dairy farms, dairy farming, milk producer, dairy herd, dairy operation, milk farm, dairy unit, dairy producer, dairy]
  cues: [dairy farm, holsteins, dairy farming, milchhof]
  hints: [dairy, jerseys]
  terms: [milking, milking parlor, dairy cow, heifer, mastitis, calving, silage, milk yield, robotic milking, somatic cell count, holstein, jersey cows, milking herd, milking robot, rotary parlor, bulk tank, raw milk, milk price, milk contract, butterfat, milk solids, dry cow, calf rearing, colostrum, lactation, heat detection, cow comfort, freestall, total mixed ration, hoof trimming, lameness, teat dip, milk recording, sharemilking, dairy cattle, dairy goats, herd fertility, forage, cow collar, dairy genetics]
  buyers: [farmer, veterinarian, dairy-farmer]

- id: livestock-farms
  name: Livestock farms
  parent: farms
  one: a livestock farm or ranch
  field: raising livestock
  near: [dairy-farms, meat-processing]
  names: [livestock farms, ranch, ranching, livestock, cattle ranch, poultry farm, pig farm, sheep farm, feedlot, ranching and fisheries, animal production, beef farm, hog farm, chicken farm, egg producer, egg farm, cattle station, cattle farm, pork producer, beef producer, poultry producer, livestock producer]
  cues: [ranch, cattle, livestock, feedlot, feedyard, angus, poultry farm, egg farm, pastoral company, herefords, hog farm, pig farm, ganaderia, land and cattle]
  hints: [poultry, eggs, station, feeders]
  terms: [beef cattle, sheep, swine, broiler, laying hen, grazing, lambing, herd, animal feed, breeding stock, grass fed, cattle, cow calf, suckler herd, steers, angus, wagyu, ewes, lamb, wool clip, shearing, sows, piglets, farrowing, poultry house, hatchery, free range eggs, turkeys, goats, bison, rotational grazing, rangeland, stocking rate, sale barn, livestock auction, ear tag, weaning, feed conversion, seedstock, avian flu, finishing cattle]
  buyers: [farmer, veterinarian, livestock-farmer]

- id: horticulture
  name: Horticulture
  parent: farms
  one: a commercial grower
  field: horticulture
  near: [orchards, landscaping]
  names: [horticulture, greenhouse grower, plant nursery, vertical farming, indoor farming, floriculture, flower farm, market garden, controlled environment agriculture, fresh produce grower, greenhouse operator, vertical farm, wholesale nursery, tree nursery, flower grower, mushroom farm, glasshouse grower, commercial greenhouse]
  cues: [greenhouses, horticulture, plant nursery, wholesale nursery, tree nursery, growers, flower farm, hydroponics, mushrooms, vertical farms, kwekerij, vivero, glasshouses, gartnerei, pepinieres]
  hints: [nurseries, plants, greens, flowers]
  terms: [greenhouse, hydroponic, seedling, cut flowers, leafy greens, tomato, propagation, grow light, bedding plants, polytunnel, glasshouse, aeroponic, aquaponic, microgreens, fresh herbs, lettuce, cucumber, bell peppers, mushrooms, ornamental plants, perennials, shrubs, houseplants, potted plants, nursery stock, plug plants, bare root, flower bulbs, roses, growing media, peat free, fertigation, biological control, plant tissue culture, salad crops, protected cropping, turf farm, young plants, grafting, high tunnel]
  buyers: [horticulturist]

- id: orchards
  name: Orchards
  parent: farms
  one: a fruit or nut grower
  field: fruit growing
  near: [horticulture, wineries]
  names: [orchards, fruit grower, fruit farm, nut grower, tree fruit, berry farm, citrus grower, fruit producer, apple grower, almond grower, berry grower, fruit packer, olive grove, avocado grower]
  cues: [orchards, fruit farm, fruit growers, berry farm, citrus, almonds, olive grove, obsthof, fruit company]
  hints: [fruit, groves, berries, apple]
  terms: [apple, cherry, almond, avocado, blueberry, pollination, packhouse, fruit picking, rootstock, frost protection, stone fruit, pears, peaches, plums, apricots, citrus, oranges, lemons, mango, banana, kiwifruit, table grapes, strawberry, raspberry, cranberry, walnut, pistachio, pecan, hazelnut, macadamia, olives, soft fruit, top fruit, tree nuts, fruit trees, fruit grading, fruit packing, controlled atmosphere, pick your own, hail netting, blossom thinning]

- id: farm-supplies
  name: Farm supplies
  parent: agriculture
  one: a farm supplier
  field: farm inputs
  near: [farm-machinery, chemicals]
  names: [farm supplies, ag retailer, ag retail, farm inputs, agricultural inputs, crop inputs, seed company, fertilizer company, feed mill, agrochemicals, agricultural chemical manufacturing, animal feed manufacturing, farm cooperative, farm co op, agricultural merchant, feed company, feed manufacturer, seed breeder, input supplier, farm supplier, agronomy company, crop protection company, ag co op, agricultural cooperative, farm store]
  cues: [farm supply, fertilizer, feeds, feed mill, agronomy, crop protection, crop science, farmers cooperative, farmers co op, animal nutrition, ag supply, agrochemicals, feed and seed, agri supplies, rural supplies, semillas, seed company, seed house, hybrids]
  hints: [ag, co op, crop, farmers, seeds]
  terms: [fertilizer, pesticide, herbicide, animal feed, biostimulant, fungicide, soil testing, feed additive, crop nutrition, seed treatment, hybrid seed, seed corn, seed varieties, crop protection, insecticide, biopesticide, biofertilizer, urea, potash, phosphate, anhydrous, micronutrients, soil amendment, agricultural lime, inoculant, adjuvant, glyphosate, foliar feed, compound feed, premix, milk replacer, mineral lick, livestock feed, animal nutrition, forage seed, custom application, crop scouting, agronomy advice, silage wrap, farm fencing, seed genetics]
  buyers: [procurement, distributor]

- id: farm-machinery
  name: Farm machinery
  parent: agriculture
  one: a farm machinery maker or dealer
  field: farm machinery
  near: [machinery, farm-supplies]
  names: [farm machinery, agricultural machinery, farm equipment, agricultural equipment, tractor dealer, farm equipment dealer, ag equipment, implement dealer, tractor maker, agricultural machinery manufacturing, irrigation company, machinery dealer]
  cues: [tractor, implement, farm equipment, farm machinery, agricultural machinery, ag equipment, landtechnik, landmaschinen, irrigation]
  hints: [equipment]
  terms: [tractor, combine harvester, baler, sprayer, planter, tillage, center pivot, autosteer, milking equipment, grain dryer, plough, plow, seed drill, air seeder, cultivator, disc harrow, forage harvester, hay equipment, manure spreader, slurry tanker, feed mixer, grain cart, grain auger, front loader, compact tractor, farm implements, farm trailer, drip irrigation, irrigation pump, pivot irrigation, harvester, potato harvester, orchard sprayer, cattle crush, livestock handling, isobus, pto, tractor parts, used tractors, fertilizer spreader]

- id: agtech
  name: Agtech
  parent: agriculture
  one: an agricultural technology company
  field: agricultural technology
  near: [farm-supplies, farm-machinery]
  names: [agtech, agritech, ag tech, agri tech, agricultural technology, precision agriculture, farm tech, farm software, agrifoodtech, digital agriculture, smart farming, precision farming, farmtech, agtech startup]
  cues: [agtech, agritech, agrotech, precision ag, ag technologies]
  hints: [agri, crop, farm, soil]
  terms: [farm management software, soil sensor, crop monitoring, variable rate, yield mapping, weeding robot, livestock tracking, smart irrigation, satellite crop imagery, virtual fencing, precision ag, precision spraying, spot spraying, ag drone, crop imagery, ndvi, soil moisture, yield prediction, crop model, disease detection, pest monitoring, autonomous tractor, harvest robot, farm robot, herd management software, livestock monitoring, farm data, farm app, field mapping, digital agronomy, irrigation scheduling, carbon farming, crop traceability, grain marketing app, ag biologicals, phenotyping, gene edited crops, farm marketplace, greenhouse automation, crop analytics]

- id: grain-trading
  name: Grain trading
  parent: agriculture
  one: an agricultural commodity trader
  field: agricultural commodities
  near: [crop-farms, import-export]
  names: [grain trading, grain trader, grain merchant, grain elevator, agricultural commodities, commodity trading, commodity trader, wholesale raw farm products, grain handler, grain company, grain co op, grain exporter, commodity merchant, agri commodities]
  cues: [grain, commodities, grain elevator, oilseeds]
  hints: [elevator, milling, trading]
  terms: [wheat, soybean, oilseed, grain storage, hedging, origination, futures contract, silo, basis price, pulses, cocoa, grain marketing, grain handling, grain merchandising, grain terminal, grain drying, cash bid, forward contract, soft commodities, feed grains, milling wheat, durum, soybean meal, oilseed crushing, vegetable oil, palm oil, raw sugar, rice trading, cotton trading, bulk grain, identity preserved, cbot, gafta, warehouse receipt, grain quality, export elevator, distillers grains, crush margin, harvest pool, physical commodities]

- id: equine
  name: Equine
  parent: agriculture
  one: an equine business
  field: the horse world
  near: [veterinary]
  names: [equine, equestrian, horse industry, stud farm, riding school, horse racing, livery yard, stables, horse farm, horses, equestrian center, racetracks, racing stable, racing yard, boarding barn]
  cues: [equine, equestrian, stables, stud, thoroughbreds, riding school, riding center, bloodstock, horse farm, livery, saddlery, racecourse, haras, gestut]
  hints: [horse, racing]
  terms: [dressage, show jumping, farrier, foal, saddle, racehorse, eventing, horse boarding, stallion, thoroughbred, bloodstock, broodmare, yearling, pony, warmblood, quarter horse, sport horse, horse breeding, horse training, riding lessons, horseback riding, trail riding, polo, rodeo, jockey, horse show, bridle, tack shop, horse feed, horse trailer, horsebox, hoof care, laminitis, riding arena, livery, stud fee, equine therapy, riding boots, hunter jumper]

- id: cannabis
  name: Cannabis
  parent: agriculture
  one: a cannabis or hemp business
  field: the cannabis trade
  names: [cannabis, marijuana, hemp, dispensary, cbd, medical cannabis, cannabis company, cannabis grower, cannabis brand, weed company]
  cues: [cannabis, hemp, dispensary, cbd, marijuana, canna]
  hints: [leaf, botanicals]
  terms: [thc, cannabinoid, edibles, seed to sale, terpene, pre roll, cannabis cultivation, tincture, adult use, extraction lab, cannabis flower, cannabis extract, cannabis license, vape cartridge, live resin, rosin, distillate, indica, sativa, budtender, metrc, "280e", multi state operator, recreational marijuana, medical marijuana, cbd oil, cbg, delta 8, industrial hemp, hemp fiber, potency testing, grow facility, infused beverage, cannabis retail, cannabis testing, social equity license, full spectrum, cannabis clinic, legalization]
