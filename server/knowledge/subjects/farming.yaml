# Crops, animals and ways of farming.
- name: grain and oilseeds
  terms: [wheat, barley, maize, corn and soybeans, soybean, canola, oilseed rape, row crop, arable, sorghum, grain elevator, broadacre, combinable crops]
- name: rice and pulses
  terms: [rice farming, rice paddy, rice mill, basmati, paddy rice, lentil, chickpea, pulse crops, dry beans, faba bean, field peas, rice grower]
- name: field vegetables
  terms: [potato, brassica, leafy greens, vegetable grower, market garden, fresh produce, sugar beet, lettuce, packhouse, vegetable farm, onion grower, carrot grower]
- name: tree fruit
  terms: [apple orchard, stone fruit, citrus, avocado, top fruit, tree fruit, pomology, kiwifruit, apple grower, table grapes, fruit grower, mango grower, cherry orchard]
- name: berries
  terms: [strawberry, blueberry, soft fruit, cranberry, berry farm, berry grower, caneberry, blackcurrant, polytunnel, u-pick, berry production, raspberry grower]
- name: nuts and olives
  terms: [almond, pistachio, walnut grower, hazelnut, pecan, macadamia, cashew, tree nut, olive oil, olive grove, peanut, evoo]
- name: vineyards
  terms: [viticulture, vineyard, grape grower, wine grapes, canopy management, grapevine, viticulturist, phylloxera, terroir, vine pruning, winegrower, veraison]
- name: tropical crops
  terms: [palm oil, sugarcane, sugar cane, rubber plantation, coconut, cassava, rspo, tea estate, sugar mill, oil palm, shea butter, banana plantation]
- name: indoor growing
  terms: [vertical farming, hydroponic, controlled environment agriculture, glasshouse, greenhouse grower, aquaponics, indoor farming, grow lights, microgreens, aeroponic, greenhouse production, commercial greenhouse]
- name: flowers and nursery stock
  terms: [cut flowers, floriculture, floristry, florist, nursery stock, bedding plants, garden center, flower farm, ornamental plants, floral design, houseplant, plant nursery]
- name: hemp and cannabis
  terms: [hemp, cannabis, cannabinoid, thc, marijuana, cbd oil, metrc, terpene, seed-to-sale, budtender, hempcrete, cannabis dispensary]
- name: regenerative farming
  terms: [regenerative agriculture, regenerative farming, cover crop, no-till, soil health, rotational grazing, agroforestry, permaculture, soil carbon, agroecology, holistic grazing, silvopasture]
- name: precision farming
  terms: [precision agriculture, precision ag, variable rate, yield mapping, autosteer, farm management software, ndvi, crop scouting, soil sensor, precision farming, ag robotics, digital agriculture]
- name: irrigation
  terms: [irrigation, drip irrigation, center pivot, water rights, fertigation, sgma, netafim, irrigation district, soil moisture, water allocation, tile drainage, evapotranspiration]
- name: crop inputs
  terms: [crop protection, pesticide, herbicide, fungicide, fertilizer, biostimulant, biopesticide, integrated pest management, agrochemical, crop nutrition, biocontrol, plant pathology]
- name: plant breeding
  terms: [plant breeding, seed production, germplasm, hybrid seed, variety trial, seed company, plant genetics, trait development, marker-assisted, seed treatment, cultivar, plant variety rights]
- name: dairy herds
  terms: [dairy herd, dairy cow, milking parlor, robotic milking, holstein, mastitis, herd health, dairy farm, heifer, milk yield, lely, dairy cattle]
- name: beef cattle
  terms: [beef cattle, cow-calf, feedlot, cattle ranch, ranching, suckler, grass-fed beef, wagyu, feedyard, stocker cattle, seedstock, cattle]
- name: sheep and goats
  terms: [sheep, lambing, merino, shearing, wool grower, small ruminant, alpaca, hill farm, sheep farm, prime lamb, dairy goat, goat farm, breeding ewes]
- name: pigs
  terms: [swine, pig farm, hog farm, pork production, farrowing, piglet, sow herd, piggery, african swine fever, pork producer, pig production, wean-to-finish]
- name: poultry
  terms: [poultry, broiler, laying hens, egg production, cage-free, free-range eggs, avian influenza, chicken farm, pullet, turkey farm, bird flu, egg producer]
- name: animal feed
  terms: [animal feed, feed mill, animal nutrition, feed additive, silage, ration formulation, forage, ruminant nutrition, alfalfa, insect protein, aquafeed, compound feed]
- name: horses
  terms: [equine, horse, equestrian, dressage, showjumping, thoroughbred, farrier, bloodstock, livery yard, stud farm, eventing, racehorse]
- name: bees
  terms: [beekeeping, beekeeper, apiary, honeybee, pollinator, pollination, varroa, apiculture, raw honey, beehive, manuka, beeswax]
- name: fish farming
  terms: [aquaculture, salmon farming, fish farm, recirculating aquaculture, shrimp farming, tilapia, sea lice, smolt, fish health, trout farm, net pen, fish hatchery]
- name: shellfish and seaweed
  terms: [oyster farm, mussel, shellfish, seaweed, kelp, mariculture, macroalgae, scallop, ocean farming, microalgae, spirulina, oyster grower]
- name: wild fisheries
  terms: [commercial fishing, fisheries, trawler, seafood, fishing quota, lobster, tuna, bycatch, msc certification, fishmonger, wild-caught, fish processing]
- name: woodland
  terms: [silviculture, timberland, forest management, reforestation, afforestation, tree planting, fsc certification, woodland creation, timber harvesting, arboriculture, urban forestry, pefc]
- name: smallholders
  terms: [smallholder, agricultural extension, farmer cooperative, outgrower, farmer field school, subsistence farming, rural livelihoods, cgiar, agricultural development, climate-smart agriculture, ifad, post-harvest loss]
- name: local food
  terms: [farmers market, community supported agriculture, farm shop, farm-to-table, food hub, agritourism, local food, urban farming, community garden, farm to school, farm diversification, slow food]
- name: farm finance
  terms: [farm credit, crop insurance, ag lending, farm bill, farm subsidy, countryside stewardship, farmland, eqip, agricultural lending, farm succession, farm loan, common agricultural policy]
- name: pets
  terms: [dog training, dog grooming, pet food, small animal, companion animal, canine, feline, doggy daycare, pet treats, dog walking, pet sitting, pet insurance]
- name: farm machinery
  terms: [tractor, combine harvester, farm equipment, farm machinery, baler, crop sprayer, seed drill, agritechnica, isobus, ag equipment, tillage equipment, farm implements]
- name: grain handling
  terms: [grain storage, grain drying, grain merchandising, grain marketing, grain bin, grain origination, grain handling, oilseed crushing, gafta, mycotoxin, grain terminal, grain silo]
- name: livestock health
  terms: [animal health, large animal, farm vet, livestock vaccine, bovine, foot and mouth, farm biosecurity, veterinary pharmaceuticals, production animal, anthelmintic, bluetongue, livestock disease]
- name: livestock breeding
  terms: [livestock genetics, artificial insemination, genomic selection, breed society, bull stud, pedigree herd, sexed semen, breeding values, animal breeding, sire selection, rare breeds, livestock auction]
- name: farm labour
  terms: [h-2a, farm labor, seasonal worker scheme, farmworker, harvest crew, gangmaster, fruit picking, farm workers, agricultural labor, picking crew, palm scheme, farm labor contractor]
- name: cotton and fibre crops
  terms: [cotton farming, cotton gin, cotton grower, better cotton, flax, jute, sisal, natural fibers, sericulture, kenaf, cotton ginning, bamboo fiber]
- name: produce trade
  terms: [globalgap, produce buyer, fruit export, ripening, controlled atmosphere, postharvest, grower-shipper, produce distributor, phytosanitary, produce wholesale, fruit importer, produce broker]
- name: sawmills and pulp
  terms: [sawmill, lumber, kiln drying, plywood, wood pellet, pulp mill, paper mill, hardwood, softwood, kraft pulp, oriented strand board, tissue converting]
- name: veterinary referral care
  terms: [veterinary surgery, emergency vet, veterinary oncology, exotic pets, veterinary dentistry, veterinary specialist, animal hospital, veterinary referral, veterinary imaging, avian medicine, veterinary dermatology, pet hospital]
