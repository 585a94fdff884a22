# Farming, growing, forestry and fishing.
- id: farmer
  name: Farmer
  plural: farmers
  near: [agronomist, farm-worker, farm-adviser]
  titles: [farmer, farm manager, farm owner, farm director, farm operator, grower, smallholder, crofter, agriculturist, organic farmer, agricultural producer, landwirt, agriculteur, agricultor, landwirtin, agricultrice, agricultora, agricoltore, imprenditore agricolo, produtor rural, fazendeiro, exploitant agricole, akkerbouwer, agrariër]
  areas: [farming, farm operations]
  at:
    - { industries: [farms], titles: [owner, partner, manager, general manager, proprietor, operator, owner operator, producer, director, estate manager, betriebsleiter] }
  industries: [farms]
  duty: raise crops or animals and run the farm
  leads: run the farm and decide what it buys
  terms: [acreage, regenerative agriculture, farm subsidy, crop rotation, farm business, family farm, mixed farm, hectare, tenant farming, farm diversification, organic farming, countryside stewardship, farm succession, farmland, agritourism, smallholding, farm shop, growing crops, crop harvest]
  buys: [farm machinery, seed, fertiliser, farm software, animal feed, irrigation, crop insurance]

- id: crop-farmer
  name: Crop farmer
  plural: crop farmers
  is: farmer
  near: [agronomist]
  titles: [crop farmer, arable farmer, grain farmer, grain grower, row crop farmer, cotton grower, potato grower, wheat farmer, corn farmer, rice farmer, coffee farmer, cocoa farmer, plantation manager, tea planter, arable manager]
  at:
    - { industries: [crop-farms], titles: [owner, partner, manager, farmer, farm manager] }
  industries: [crop-farms]
  duty: grow and sell field crops
  terms: [wheat, soybean, no till, combine harvester, cover crop, grain storage, barley, canola, oilseed rape, maize, row crop, direct drilling, sugar beet, grain marketing, bushel, center pivot, strip till, combinable crops, crop spraying]
  buys: [seed, fertiliser, crop protection, farm machinery, precision agriculture]

- id: dairy-farmer
  name: Dairy farmer
  plural: dairy farmers
  is: farmer
  near: [livestock-farmer]
  titles: [dairy farmer, herd manager, herdsman, herdsperson, dairyman, sharemilker, dairy farm manager, milk producer, melkveehouder, milchbauer, éleveur laitier]
  at:
    - { industries: [dairy-farms], titles: [owner, partner, manager, farmer, farm manager, dairy manager] }
  industries: [dairy-farms]
  duty: breed, feed and milk dairy herds
  terms: [milking, milk yield, calving, mastitis, silage, milking parlour, robotic milking, holstein, heifer, somatic cell, dairy herd, butterfat, total mixed ration, calf rearing, milk price, dry cow, herd fertility, milking cows]
  buys: [milking equipment, animal feed, herd management software, cow monitoring]

- id: livestock-farmer
  name: Livestock farmer
  plural: livestock farmers
  is: farmer
  near: [dairy-farmer]
  titles: [livestock farmer, rancher, ranch manager, cattle farmer, beef farmer, sheep farmer, pig farmer, hog farmer, poultry farmer, egg producer, grazier, pastoralist, shepherd, stockman, cattleman, feedlot manager, livestock manager, beekeeper, apiarist, ganadero, éleveur, allevatore, pecuarista, veehouder]
  at:
    - { industries: [livestock-farms], titles: [owner, partner, manager, farmer, farm manager, station manager] }
  industries: [livestock-farms]
  duty: breed and rear farm animals
  terms: [cattle, grazing, lambing, pasture, poultry, livestock breeding, cow calf, suckler, ewe, broiler, laying hen, farrowing, feedlot, rotational grazing, grass fed, angus, beekeeping, rangeland, weaning]
  buys: [animal feed, fencing, animal health products, livestock tracking]

- id: horticulturist
  name: Horticulturist
  plural: horticulturists
  is: farmer
  near: [agronomist, gardener]
  titles: [horticulturist, horticulturalist, head grower, fruit grower, vegetable grower, market gardener, orchardist, orchard manager, greenhouse manager, nurseryman, flower farmer, cultivator, master grower, packhouse manager, maraîcher, teler, kweker]
  areas: [horticulture, cultivation]
  at:
    - { industries: [horticulture, orchards], titles: [owner, manager, grower, nursery manager, farm manager] }
  industries: [horticulture]
  duty: grow fruit, vegetables and plants for sale
  terms: [greenhouse, propagation, hydroponics, pruning, vertical farming, polytunnel, glasshouse, nursery stock, soft fruit, fertigation, controlled environment agriculture, packhouse, bedding plants, integrated pest management, microgreens, top fruit, seedling, plant grafting]
  buys: [greenhouse equipment, growing media, grow lights, irrigation, seasonal labour]

- id: agronomist
  name: Agronomist
  plural: agronomists
  near: [farmer, agricultural-scientist]
  titles: [agronomist, crop consultant, crop advisor, crop adviser, agricultural consultant, agricultural adviser, agricultural advisor, farm adviser, farm advisor, farm consultant, extension officer, extension agent, agricultural officer, precision agriculture specialist, agrónomo, agrónoma, agronome, ingeniero agrónomo, engenheiro agrônomo, ingénieur agronome, agronom]
  areas: [agronomy, agricultural extension, precision agriculture]
  industries: [agriculture]
  duty: advise farmers on soil, seed and crop care
  terms: [soil test, crop protection, nutrient management, field trial, crop scouting, soil health, basis qualified, certified crop adviser, herbicide, fungicide, weed control, variable rate, yield map, fertiliser plan, seed variety, crop nutrition, tissue testing, crop walking, crop yield]
  buys: [soil testing, crop imagery, biologicals, agronomy software]

- id: agricultural-scientist
  name: Agricultural scientist
  plural: agricultural scientists
  is: researcher
  near: [agronomist]
  titles: [agricultural scientist, plant breeder, crop scientist, soil scientist, plant scientist, plant pathologist, animal scientist, animal nutritionist, livestock nutritionist, seed technologist]
  areas: [plant breeding, crop science, soil science, animal nutrition, animal science]
  duty: research better crops, soils and livestock
  terms: [germplasm, variety trial, soil carbon, feed formulation, plant disease, marker assisted, phenotyping, genomic selection, drought tolerance, soil microbiome, biostimulant, ruminant nutrition, feed additive, cultivar, plant physiology, seed trait, enteric methane, plot trial]

- id: agricultural-engineer
  name: Agricultural engineer
  plural: agricultural engineers
  is: engineer
  near: [mechanical-engineer, agronomist]
  titles: [agricultural engineer, farm machinery technician, agricultural mechanic, agricultural technician, tractor mechanic]
  areas: [agricultural engineering]
  duty: design and service farm machinery
  terms: [tractor, sprayer, autosteer, grain dryer, irrigation system, farm equipment repair, baler, planter, isobus, drip irrigation, tile drainage, post harvest, farm mechanisation, combine harvester, tillage equipment, grain handling, forage harvester, pto shaft]

- id: farm-worker
  name: Farm worker
  plural: farm workers
  near: [farmer]
  titles: [farm worker, farmhand, farm hand, farm labourer, ranch hand, tractor driver, fruit picker, station hand, jackaroo, shearer, milker, agricultural worker, custom applicator, sprayer operator, combine operator]
  industries: [farms]
  duty: tend crops and animals day to day
  terms: [fruit picking, tractor driving, mustering, livestock handling, seasonal work, farm work, hay baling, shearing, crop picking, feeding stock, stock fencing, mucking out, drenching, weeding, harvest crew, relief milking, irrigation pipe, lambing]

- id: horse-trainer
  name: Horse trainer
  plural: horse trainers
  near: [livestock-farmer, animal-carer]
  titles: [horse trainer, racehorse trainer, riding instructor, stable manager, stud manager, farrier, jockey, equestrian, horse breeder, bloodstock agent]
  at:
    - { industries: [equine], titles: [trainer, groom, yard manager, barn manager, owner, rider] }
  industries: [equine]
  duty: train, breed and care for horses
  terms: [dressage, show jumping, thoroughbred, livery, horse racing, eventing, riding lesson, foaling, yearling, horseshoe, bloodstock, horse riding, stallion, hunter jumper, horsemanship, horse boarding, racehorse, horse breaking]
  buys: [horse feed, tack, horse bedding]

- id: forester
  name: Forester
  plural: foresters
  near: [arborist, ranger]
  titles: [forester, forest manager, woodland manager, silviculturist, forest officer, logger, lumberjack, harvesting manager, forest engineer, conservator of forests, förster, ingeniero forestal, engenheiro florestal]
  areas: [forestry, silviculture, forest management]
  industries: [forestry]
  duty: plant, manage and harvest forests
  terms: [timber harvest, reforestation, fsc, forest inventory, woodland creation, timber cruising, felling licence, tree planting, prescribed burn, stumpage, sawlog, afforestation, pefc, woodland management, forest carbon, timber sale, agroforestry, forest thinning]
  buys: [forestry machinery, seedlings, forest mapping]

- id: arborist
  name: Arborist
  plural: arborists
  is: tradesperson
  near: [forester, gardener]
  titles: [arborist, tree surgeon, arboriculturist, tree officer, tree climber, arboricultural consultant]
  areas: [arboriculture, tree care]
  industries: [landscaping]
  duty: prune, fell and assess trees
  terms: [tree removal, tree survey, stump grinding, crown reduction, tree preservation order, tree felling, tree trimming, pollarding, chainsaw, bs5837, tree risk, ash dieback, deadwooding, isa certified, urban forestry, tree pruning, fallen tree, tree health]
  buys: [chainsaws, wood chippers]

- id: ranger
  name: Ranger
  plural: rangers
  near: [ecologist, forester]
  titles: [ranger, park ranger, game warden, wildlife officer, gamekeeper, countryside officer, reserve manager, park warden, park superintendent, forest ranger, conservation officer]
  at:
    - { industries: [conservation], titles: [warden] }
  duty: protect parks, wildlife and their visitors
  terms: [national park, anti poaching, trail maintenance, nature reserve, wildlife management, backcountry patrol, protected area, deer management, poaching, campground, footpath, habitat management, state park, hunting licence, guided walk, game reserve, wilderness area, predator control]

- id: fisher
  name: Fisher
  plural: fishers
  near: [fish-farmer]
  titles: [fisher, fisherman, fishermen, commercial fisherman, trawlerman, lobsterman, fishing captain, fisheries manager, fisheries officer]
  at:
    - { industries: [fishing], titles: [skipper, captain, deckhand] }
  industries: [fishing]
  duty: catch fish and manage what is landed
  terms: [trawling, fishing quota, bycatch, fishing vessel, wild catch, longline, purse seine, gillnet, creel, crab pot, scallop, inshore fishing, fish landing, trawler, lobster, catch limit, net mending, fishery]
  buys: [fishing gear, marine electronics]

- id: fish-farmer
  name: Fish farmer
  plural: fish farmers
  is: farmer
  near: [fisher]
  titles: [fish farmer, aquaculturist, fish farm manager, oyster farmer, salmon farmer, shrimp farmer, seaweed farmer, aquaculture technician, fish health manager]
  areas: [aquaculture]
  at:
    - { industries: [aquaculture], titles: [site manager, farm manager, hatchery manager, owner] }
  industries: [aquaculture]
  duty: rear fish and shellfish for sale
  terms: [hatchery, sea lice, smolt, recirculating aquaculture, shellfish, sea cage, broodstock, feed conversion, salmon farming, tilapia, oyster, mussel, kelp, fingerling, net pen, fish welfare, asc certification, shrimp pond]
  buys: [fish feed, nets and cages, water monitoring]

- id: farm-adviser
  name: Farm business adviser
  plural: farm business advisers
  near: [agronomist, farmer]
  titles: [farm business adviser, farm business consultant, agribusiness consultant, rural surveyor, rural consultant, agricultural economist, dairy consultant, livestock consultant, grazing consultant]
  areas: [agribusiness]
  industries: [agriculture]
  duty: advise farms on grants, budgets and land use
  terms: [farm budget, farm subsidy, countryside stewardship, farm succession, farm diversification, farm tenancy, contract farming, farm grant, farm benchmarking, sustainable farming incentive, farm bill, eqip, rural estate, share farming, whole farm plan, farm profitability, agri environment, farm valuation]

- id: grain-merchant
  name: Grain merchant
  plural: grain merchants
  near: [trader, distributor]
  titles: [grain merchant, grain merchandiser, grain buyer, grain originator, grain trader, grain broker, grain elevator manager, livestock buyer, livestock agent, cattle buyer]
  at:
    - { industries: [grain-trading, farm-supplies], titles: [merchandiser, originator, elevator manager] }
  industries: [grain-trading]
  duty: buy, store and sell farmers' crops
  terms: [grain origination, basis trading, cash grain, grain contract, grain elevator, grain marketing, bushel, hedge to arrive, milling wheat, malting barley, oilseed, grain storage, crush margin, gafta, ex farm, grain grading, feed grain, harvest pool]
  buys: [grain, grain handling equipment]
