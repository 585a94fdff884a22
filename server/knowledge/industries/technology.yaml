# Technology: software, hardware, networks and the services around them.
- id: technology
  name: Technology
  one: a technology company
  field: the technology business
  names: [technology, tech, tech company, technology company, tech industry, big tech, high tech, deep tech, deeptech, information technology, technology information and media]
  cues: [technology, tech, technologie, tecnologia, teknoloji, teknologi]
  hints: [digital, labs, systems, io, innovations]
  terms: [software, hardware, app, cloud, algorithm, api, computing, internet, digital product, quantum computing, virtual reality, augmented reality]
  buyers: [it, engineering-leader]

- id: software
  name: Software
  parent: technology
  one: a software company
  field: the software business
  near: [it-services, internet-platforms]
  names: [software, software company, saas, b2b saas, b2b software, enterprise software, computer software, software development, software publisher, software vendor, software as a service, vertical saas, business software, mobile app company, isv]
  cues: [software, saas, softworks, logiciel]
  hints: [app, soft, io, labs, hq, platform, cloud, systems]
  terms: [crm, erp, web app, mobile app, desktop app, workflow automation, collaboration tool, project management tool, help desk software, no code, productivity app, e signature, accounting software]
  buyers: [engineering-leader, it]

- id: developer-tools
  name: Developer tools
  parent: software
  one: a maker of tools for developers
  field: developer tools
  near: [cloud-hosting]
  names: [developer tools, devtool, dev tool, developer tooling, developer platform, infrastructure software, open source company, devops tool]
  cues: [devtools]
  hints: [dev, code, stack, db, git]
  terms: [ci cd, observability, sdk, ide, source control, code review, feature flag, api gateway, kubernetes, database, error monitoring, open source, test automation, compiler]
  buyers: [engineering-leader, software-engineer]

- id: ai
  name: AI
  parent: software
  one: an AI company
  field: artificial intelligence
  near: [data-analytics, robotics]
  names: [ai, artificial intelligence, ai company, ai lab, generative ai, genai, gen ai, machine learning company, applied ai]
  cues: [ai, artificial intelligence, machine learning, deep learning]
  hints: [neural, intelligence, cognitive, ml, vision]
  terms: [llm, large language model, foundation model, computer vision, natural language processing, chatbot, ai agent, speech recognition, model training, inference, data labeling, neural network, copilot]
  buyers: [engineering-leader, machine-learning]

- id: data-analytics
  name: Data and analytics
  parent: software
  one: a data and analytics company
  field: data and analytics products
  near: [ai, market-research]
  names: [data and analytics, data company, analytics company, big data, data infrastructure and analytics, business intelligence platform, data provider, information services, analytics software, data platform, geospatial]
  cues: [analytics, big data, geospatial]
  hints: [data, insights, metrics, informatics]
  terms: [data warehouse, dashboard, etl, data pipeline, data lake, data visualization, predictive analytics, data catalog, data feed, product analytics, location data, gis software]
  buyers: [data-scientist, engineering-leader]

- id: hr-tech
  name: HR tech
  parent: software
  one: an HR technology company
  field: HR technology
  near: [staffing]
  names: [hr tech, hrtech, hr technology, hr software, human resources software, recruiting software, recruitment software, payroll software, future of work, worktech, people tech, job board]
  cues: [hr software, hr tech, payroll software]
  hints: [hr, people, talent, hire, workforce, jobs]
  terms: [applicant tracking, hris, employee engagement, performance review, shift scheduling, time and attendance, benefits administration, employer of record, background check, employee onboarding, workforce management]
  buyers: [engineering-leader, human-resources]

- id: marketing-tech
  name: Marketing tech
  parent: software
  one: a marketing technology company
  field: marketing technology
  near: [marketing-agencies]
  names: [marketing tech, martech, adtech, ad tech, marketing technology, advertising technology, marketing software, sales tech, salestech, sales software]
  cues: [adtech, martech]
  hints: [ads, leads, engage, pixel]
  terms: [marketing automation, email marketing platform, customer data platform, attribution, programmatic advertising, ad network, demand side platform, loyalty platform, sales engagement, social media scheduling, landing page builder]
  buyers: [marketing, engineering-leader]

- id: legal-tech
  name: Legal tech
  parent: software
  one: a legal technology company
  field: legal technology
  near: [law-firms]
  names: [legal tech, legaltech, lawtech, law tech, legal technology, legal software]
  cues: [legaltech, legal tech, lawtech, ediscovery, legal software]
  hints: [lex, legal, clause, contract]
  terms: [contract lifecycle management, e discovery, contract review, legal research, matter management, document automation, legal billing, case management software, redlining, e filing]
  buyers: [engineering-leader]

- id: cybersecurity
  name: Cybersecurity
  parent: technology
  one: a cybersecurity company
  field: cybersecurity
  near: [software, it-services]
  names: [cybersecurity, cyber security, cybersecurity company, computer and network security, security software, security vendor, mssp, cyber security company]
  cues: [cyber, cybersecurity, cyber security, infosec, information security, network security, it security, data security]
  hints: [security, secure, sec, threat, shield, defense]
  terms: [firewall, endpoint protection, siem, zero trust, threat intelligence, penetration testing, ransomware, phishing, identity and access management, encryption, vulnerability scanning, antivirus, managed detection and response]
  buyers: [engineering-leader, information-security]

- id: it-services
  name: IT services
  parent: technology
  one: an IT services firm
  field: IT services
  near: [software, consulting, outsourcing]
  names: [it services, it consulting, it consultancy, it services and it consulting, information technology and services, managed service provider, msp, systems integrator, software house, dev shop, software agency, software consultancy, it support company, value added reseller, computer systems design, web development agency, app development agency]
  cues: [it services, it solutions, it consulting, it support, managed it, infotech, infosystems, computer services, systemhaus, informatique, informatica, technology consulting, software consulting, technology solutions]
  hints: [solutions, systems, computer, networks, it]
  terms: [managed services, help desk, cloud migration, systems integration, staff augmentation, custom software, erp implementation, network installation, offshore development, nearshore, desktop support]
  buyers: [it, engineering-leader]

- id: cloud-hosting
  name: Cloud and hosting
  parent: technology
  one: a cloud, hosting or data centre company
  field: cloud infrastructure
  near: [telecom, developer-tools]
  names: [cloud and hosting, cloud computing, cloud provider, cloud infrastructure, web hosting, hosting company, hosting provider, data center, datacenter, hyperscaler, colocation]
  cues: [hosting, data center, datacenter, colocation, webhosting]
  hints: [cloud, host, server, edge]
  terms: [virtual machine, content delivery network, cdn, object storage, bare metal, domain registration, gpu cloud, server rack, iaas, liquid cooling, edge computing]
  buyers: [engineering-leader, it, facilities]

- id: internet-platforms
  name: Internet platforms
  parent: technology
  one: an internet company
  field: consumer internet products
  near: [software, ecommerce]
  names: [internet platforms, consumer internet, internet company, online marketplace, marketplace, social network, social media company, consumer app, consumer tech, technology information and internet, internet marketplace platform, social networking platform, internet publishing, creator economy, gig economy]
  cues: [marketplace]
  hints: [online, app, social, com]
  terms: [search engine, dating app, messaging app, classifieds, user generated content, content moderation, two sided marketplace, online community, news feed, review site, food delivery app]
  buyers: [engineering-leader, product-manager]

- id: telecom
  name: Telecoms
  parent: technology
  one: a telecoms company
  field: telecommunications
  near: [cloud-hosting]
  names: [telecoms, telecommunications, telco, mobile operator, mobile network, wireless carrier, internet service provider, isp, broadband provider, wireless services, telecommunications carrier, cable company]
  cues: [telecom, telecommunications, telekom, telco, broadband, wireless, cellular, telephone, telecomunicaciones, telefonia, fiber network]
  hints: [communications, mobile, fiber, tel, networks, connect]
  terms: ["5g", fiber optic, broadband, cell tower, spectrum license, voip, sim card, roaming, base station, mvno, satellite internet, undersea cable]
  buyers: [engineering-leader, procurement]

- id: semiconductors
  name: Semiconductors
  parent: technology
  one: a semiconductor company
  field: semiconductors
  near: [electronics]
  names: [semiconductors, chipmaker, chip maker, chip company, chip industry, semiconductor manufacturing, microelectronics, fabless, photonics]
  cues: [semiconductor, microelectronics, microdevices, photonics, halbleiter]
  hints: [semi, silicon, micro, chip, nano]
  terms: [microchip, wafer, asic, fpga, lithography, integrated circuit, system on chip, gpu, microcontroller, chip design, tape out, cleanroom, silicon carbide]
  buyers: [procurement, engineer, plant-manager]

- id: electronics
  name: Electronics
  parent: technology
  one: an electronics company
  field: electronics and hardware
  near: [semiconductors, robotics]
  names: [electronics, consumer electronics, computer hardware, hardware company, hardware startup, iot, internet of things, computers and electronics manufacturing, electrical and electronic manufacturing, appliances electrical and electronics manufacturing, networking equipment, wearables]
  cues: [electronics, elektronik, electronique, electronica, elettronica, optoelectronics]
  hints: [devices, instruments, audio, sensors, hardware]
  terms: [sensor, smartphone, laptop, headphones, wearable, smart home, firmware, connector, power supply, router, camera, loudspeaker, display panel, connected device]
  buyers: [procurement, engineer, supply-chain]

- id: electronics-manufacturing
  name: Electronics manufacturing
  parent: electronics
  one: an electronics manufacturer
  field: electronics manufacturing
  near: [semiconductors]
  names: [electronics manufacturing, electronics manufacturer, electronics manufacturing services, contract electronics manufacturer, electronics contract manufacturer, pcb manufacturer, pcb assembler, electronics factory, odm]
  cues: [circuits, pcb, electronics manufacturing, electronic assembly, cable assembly, circuit board, leiterplatten]
  hints: [ems, assembly, interconnect]
  terms: [printed circuit board, pcb, pcba, pcb assembly, surface mount, smt, box build, wire harness, soldering, conformal coating, design for manufacture, pick and place]
  buyers: [procurement, plant-manager, quality]

- id: robotics
  name: Robotics
  parent: technology
  one: a robotics or automation company
  field: robotics and automation
  near: [machinery, ai]
  names: [robotics, robot company, industrial automation, automation machinery manufacturing, robotics engineering, factory automation, drone company]
  cues: [robotics, robot, robotik, automation, mechatronics, drone]
  hints: [autonomy, autonomous, motion, controls, dynamics]
  terms: [robot, robot arm, cobot, autonomous mobile robot, drone, machine vision, plc, lidar, gripper, motion control, humanoid, uav]
  buyers: [engineer, procurement]

- id: video-games
  name: Video games
  parent: technology
  one: a video games company
  field: the games business
  near: [animation-vfx]
  names: [video games, gaming, game studio, game publisher, games industry, computer games, mobile games, mobile gaming apps, game development, esports, game company]
  cues: [games, game studio, esports, gameworks, interactive entertainment]
  hints: [interactive, gaming, play, studios, entertainment]
  terms: [indie game, console, unreal engine, multiplayer, free to play, steam release, game engine, level design, live ops, rpg, playtest]
  buyers: [engineering-leader]

- id: crypto
  name: Crypto
  parent: technology
  one: a crypto or blockchain company
  field: crypto and blockchain
  near: [fintech]
  names: [crypto, blockchain, web3, cryptocurrency, digital assets, defi, blockchain services, crypto exchange]
  cues: [crypto, blockchain, web3, bitcoin, defi, dao]
  hints: [chain, coin, protocol, token, ledger]
  terms: [bitcoin, ethereum, stablecoin, smart contract, nft, crypto wallet, staking, tokenization, solana, on chain, token launch]
  buyers: [engineering-leader, compliance]
