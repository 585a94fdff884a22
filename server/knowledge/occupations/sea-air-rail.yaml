# Shipping, ports, aviation and railways.
- id: deck-officer
  name: Deck officer
  plural: deck officers
  near: [marine-engineer, ship-manager]
  titles: [deck officer, ship's officer, ship captain, sea captain, master mariner, ship master, chief mate, second mate, third mate, first mate, deck cadet, marine pilot, harbour pilot, yacht captain, boat captain, tug master, skipper, merchant navy officer, kapitän, capitán de buque]
  at:
    - { industries: [shipping, cruises, ports], titles: [captain, master, chief officer, first officer, second officer, third officer, staff captain, mate, pilot] }
  duty: navigate ships and command their crews
  terms: [stcw, bridge watch, ecdis, passage planning, ship handling, colregs, pilotage, dynamic positioning, gmdss, officer of watch, cargo operations, sea time, tanker, superyacht, yachtmaster, bulk carrier, solas, berthing]

- id: seafarer
  name: Seafarer
  plural: seafarers
  near: [deck-officer]
  titles: [seafarer, sailor, mariner, deckhand, able seaman, ordinary seaman, bosun, boatswain, yacht crew, yacht stewardess]
  duty: work the deck and keep ships running
  terms: [seamanship, mooring, watchkeeping, deck maintenance, life at sea, line handling, anchor watch, eng1, deck work, chipping and painting, gangway, lifeboat drill, tender driving, seaman's book, helmsman, merchant marine, twic, rope work]

- id: marine-engineer
  name: Marine engineer
  plural: marine engineers
  is: engineer
  near: [naval-architect, ship-manager]
  titles: [marine engineer, ship's engineer, electro technical officer, engine cadet, marine mechanic, marine technician]
  areas: [marine engineering]
  at:
    - { industries: [shipping, cruises], titles: [chief engineer, second engineer, third engineer, fourth engineer, engineer, eto] }
  duty: run and repair ships' engines and systems
  terms: [engine room, marine diesel, ship propulsion, dry dock, ballast water, main engine, auxiliary engine, fuel purifier, bunkering, two stroke, stern tube, outboard, shipboard machinery, boat engine, bow thruster, exhaust scrubber, oily water separator, shaft alignment]
  buys: [ship spares, marine lubricants]

- id: ship-manager
  name: Ship manager
  plural: ship managers
  near: [marine-engineer, fleet-manager]
  titles: [ship manager, marine superintendent, vessel manager, port captain, port engineer, vessel operator, shipowner, ship owner, crewing manager, marine surveyor, designated person ashore]
  areas: [ship management, marine operations, vessel operations, crewing]
  at:
    - { industries: [shipping, cruises], titles: [superintendent, technical superintendent, fleet manager, fleet director, technical manager, technical director, operator] }
  industries: [shipping]
  duty: keep ships crewed, certified and trading
  leads: own vessel budgets and choose suppliers
  terms: [ism code, dry docking, port state control, marpol, class survey, sire vetting, flag state, crew change, eexi, cii rating, newbuilding, p&i, vessel opex, tmsa, isps, vessel inspection, fueleu, technical management]
  buys: [marine fuel, ship spares, marine coatings, voyage software, ship repair]

- id: shipbroker
  name: Shipbroker
  plural: shipbrokers
  near: [freight-forwarder, ship-manager]
  titles: [shipbroker, ship broker, charterer, chartering broker, bunker trader, bunker broker]
  areas: [chartering]
  at:
    - { industries: [shipping], titles: [broker] }
  industries: [shipping]
  duty: match ships with cargoes and agree the rates
  terms: [charter party, dry bulk, demurrage, time charter, laytime, voyage charter, capesize, panamax, handysize, vlcc, post fixture, baltic exchange, bareboat, tanker chartering, freight derivative, worldscale, voyage estimate, tonnage]

- id: port-manager
  name: Port manager
  plural: port managers
  near: [logistics, ship-manager]
  titles: [port manager, harbour master, harbourmaster, port director, terminal operator, marina manager, stevedoring manager, vessel planner]
  areas: [port operations, terminal operations]
  at:
    - { industries: [ports], titles: [terminal manager, general manager, superintendent, terminal director] }
  industries: [ports]
  duty: run berths, cranes and cargo yards
  leads: own terminal budgets and choose equipment
  terms: [container terminal, berth, stevedoring, vessel turnaround, quay crane, teu, navis, yard planning, dredging, vessel traffic, port authority, roro, crane productivity, port dues, isps, shore power, bulk terminal, dwell time]
  buys: [terminal operating system, cranes, cargo handling equipment]

- id: dockworker
  name: Dockworker
  plural: dockworkers
  near: [port-manager, warehouse-worker]
  titles: [dockworker, docker, stevedore, longshoreman, wharfie, lasher, dock worker]
  industries: [ports]
  duty: load and unload ships
  terms: [cargo handling, lashing, straddle carrier, quayside, breakbulk, container handling, reach stacker, ship loading, twistlock, gantry crane, longshore, tally clerk, terminal tractor, ship unloading, wharf, mooring gang, container stuffing, cargo hatch]

- id: pilot
  name: Airline pilot
  plural: airline pilots
  near: [air-traffic-controller]
  titles: [airline pilot, commercial pilot, helicopter pilot, aircraft pilot, corporate pilot, test pilot, fighter pilot, cargo pilot, private pilot, aviator, airline captain, flight instructor, training captain, check airman, line pilot, piloto, pilote de ligne, pilota, piloot, verkehrspilot, a320 captain, pilot in command]
  heads: [chief pilot]
  at:
    - { industries: [aviation], titles: [pilot, captain, first officer, second officer, co pilot, commander] }
    - { industries: [military, aerospace], titles: [pilot] }
  industries: [airlines]
  duty: fly aircraft and answer for those on board
  terms: [atpl, type rating, flight hours, instrument rating, flight training, a320, b737, ifr, multi engine, part 121, part 135, flight deck, line training, cfii, learn to fly, business jet, crew resource management, cockpit procedures, ppl licence]

- id: drone-pilot
  name: Drone pilot
  plural: drone pilots
  near: [pilot, land-surveyor, videographer]
  titles: [drone pilot, drone operator, uav pilot, uas pilot, uav operator, remote pilot]
  areas: [drone operations]
  duty: fly drones to film, map and inspect
  terms: [part 107, bvlos, aerial survey, photogrammetry, drone inspection, dji, pix4d, dronedeploy, orthomosaic, aerial photography, fpv, drone mapping, drone footage, gvc, multirotor, drone spraying, thermal inspection, aerial filming]
  buys: [drones, photogrammetry software]

- id: flight-attendant
  name: Flight attendant
  plural: flight attendants
  near: [pilot, airport-manager]
  titles: [flight attendant, cabin crew, air hostess, stewardess, purser, air steward, cabin manager, flugbegleiter, flugbegleiterin, azafata, hôtesse de l'air, assistente di volo, comissária de bordo]
  areas: [inflight services, cabin services]
  industries: [airlines]
  duty: keep passengers safe and served in flight
  terms: [cabin safety, inflight service, emergency procedures, galley, passenger care, safety demonstration, long haul flight, first class cabin, layover, cabin evacuation, jumpseat, onboard service, vip cabin, boarding passengers, crew briefing, duty free, wide body, cabin announcements, meal service]

- id: air-traffic-controller
  name: Air traffic controller
  plural: air traffic controllers
  near: [pilot, airport-manager]
  titles: [air traffic controller, atco, tower controller, flight dispatcher, aircraft dispatcher, fluglotse, contrôleur aérien, controlador aéreo]
  areas: [air traffic control, air traffic management, air traffic services]
  duty: guide flights safely from gate to gate
  terms: [airspace, radar control, flight plan, aircraft separation, notam, tracon, approach control, atc, vectoring, ads b, flow management, runway incursion, eurocontrol, control tower, flight following, aerodrome control, flight clearance, en route control]

- id: aircraft-mechanic
  name: Aircraft mechanic
  plural: aircraft mechanics
  near: [aerospace-engineer, maintenance]
  titles: [aircraft mechanic, aircraft engineer, aircraft maintenance engineer, aircraft technician, aviation maintenance technician, a&p mechanic, avionics technician, licensed aircraft engineer, b1 engineer, b2 engineer]
  areas: [aircraft maintenance, line maintenance, base maintenance, continuing airworthiness]
  at:
    - { industries: [aviation], titles: [mechanic, technician, maintenance, mro, engineer, technical operations] }
  duty: inspect and repair aircraft
  leads: own aircraft upkeep and choose repair shops
  terms: [part 145, mro, airworthiness directive, engine overhaul, c check, part 66, camo, borescope, landing gear, aog, service bulletin, powerplant, hangar, annual inspection, cfm56, return to service, heavy check, aircraft repair]
  buys: [aircraft parts, mro services, maintenance tracking software]

- id: airport-manager
  name: Aviation operations manager
  plural: aviation operations managers
  near: [pilot, logistics]
  titles: [aviation operations manager, airport manager, airport director, airline manager, ramp agent, ground handler, gate agent, baggage handler, crew scheduler, passenger service agent]
  areas: [airport operations, airside operations, ground operations, ground handling, flight operations, airline operations, crew planning]
  at:
    - { industries: [aviation], titles: [station manager, duty manager, terminal manager, terminal operations, network planning, ramp] }
  industries: [aviation]
  duty: keep flights, crews and terminals on schedule
  leads: run airport or airline operations and contracts
  terms: [aircraft turnaround, baggage handling, airside, on time performance, slot allocation, part 139, airfield, de icing, crew rostering, irrops, route development, passenger flow, fbo, load control, isago, apron control, aircraft pushback, runway safety]
  buys: [ground support equipment, ground handling services, crew scheduling software]

- id: train-driver
  name: Train driver
  plural: train drivers
  near: [transit-manager]
  titles: [train driver, locomotive engineer, train operator, loco pilot, tram driver, train conductor, railroad conductor, train guard, signaller, shunter, train dispatcher, lokführer, triebfahrzeugführer, maquinista, conducteur de train, macchinista]
  at:
    - { industries: [rail], titles: [driver, conductor, guard, train manager, dispatcher] }
  duty: run trains safely and to the timetable
  terms: [route knowledge, locomotive, railway rule book, shunting, signal aspect, freight train, passenger train, rail yard, signal box, train handling, positive train control, driver only operation, air brake test, traction knowledge, commuter train, railcar, light rail, mainline railway]

- id: railway-engineer
  name: Railway engineer
  plural: railway engineers
  is: engineer
  near: [civil-engineer]
  titles: [railway engineer, rail engineer, signalling engineer, signaling engineer, track engineer, rolling stock engineer, permanent way engineer, traction engineer, rail systems engineer]
  areas: [rolling stock, signalling, permanent way, rail systems]
  industries: [rail]
  duty: design and maintain track, signals and trains
  terms: [etcs, cbtc, track renewal, overhead line, interlocking, ertms, catenary, track geometry, level crossing, rail electrification, bogie, en 50126, track circuit, irse, arema, switches and crossings, high speed rail, track ballast]
  buys: [signalling equipment, track monitoring]

- id: transit-manager
  name: Transit manager
  plural: transit managers
  near: [fleet-manager, transport-planner]
  titles: [transit manager, station master, stationmaster, trainmaster, yardmaster, bus depot manager, transit director]
  areas: [rail operations, transit operations, bus operations, train operations]
  at:
    - { industries: [rail, public-transit], titles: [station manager, depot manager, service delivery, route director, superintendent] }
  industries: [public-transit]
  duty: keep buses and trains running to time
  leads: run passenger services and let their contracts
  terms: [timetable, ridership, fare collection, service disruption, paratransit, bus network, gtfs, run cutting, bus route, rail replacement, farebox, microtransit, train punctuality, zero emission bus, delay minutes, light rail, bus franchising, bus headway]
  buys: [buses, ticketing systems, passenger information systems]
