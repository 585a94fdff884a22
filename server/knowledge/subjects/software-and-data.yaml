# Software, data and AI technologies.
- name: language models
  terms: [llm, large language model, generative ai, genai, retrieval-augmented generation, prompt engineering, langchain, ai agent, agentic, chatgpt, foundation model, vector database, llamaindex, gpt]
- name: computer vision
  terms: [computer vision, machine vision, image recognition, object detection, opencv, image segmentation, video analytics, facial recognition, cvpr, cognex, pose estimation, automated optical inspection]
- name: speech technology
  terms: [speech recognition, text-to-speech, speech-to-text, voice ai, voice assistant, conversational ai, speech synthesis, voice cloning, diarization, interspeech, voicebot, wake word]
- name: text and document processing
  terms: [natural language processing, text mining, named entity recognition, sentiment analysis, spacy, machine translation, computational linguistics, document extraction, optical character recognition, intelligent document processing, text classification, emnlp]
- name: search and recommendations
  terms: [recommender system, recommendation engine, search relevance, elasticsearch, opensearch, solr, learning to rank, information retrieval, algolia, semantic search, recsys, collaborative filtering]
- name: machine learning in production
  terms: [mlops, model serving, mlflow, kubeflow, sagemaker, feature store, vertex ai, model deployment, ml infrastructure, ml platform, model monitoring, inference optimization]
- name: deep learning
  terms: [deep learning, pytorch, tensorflow, neural network, reinforcement learning, neurips, icml, iclr, diffusion model, keras, hugging face, self-supervised learning]
- name: high-performance computing
  terms: [hpc, high-performance computing, cuda, gpu cluster, supercomputer, supercomputing, slurm, infiniband, parallel computing, distributed training, openmp, gpu programming]
- name: data pipelines
  terms: [data warehouse, snowflake, databricks, dbt labs, bigquery, redshift, etl, apache airflow, fivetran, lakehouse, data pipeline, apache spark, analytics engineering, data lake]
- name: business intelligence
  terms: [power bi, tableau, looker, qlik, business intelligence, data visualization, metabase, kpi dashboard, microstrategy, self-service analytics, thoughtspot, d3.js]
- name: data governance
  terms: [data governance, master data management, data catalog, collibra, data lineage, data quality, data stewardship, alation, metadata management, data mesh, informatica, dmbok]
- name: event streaming
  terms: [kafka, flink, stream processing, event-driven architecture, rabbitmq, kinesis, change data capture, event sourcing, message queue, streaming data, apache pulsar, cqrs]
- name: databases
  terms: [postgres, postgresql, mysql, mongodb, sql server, oracle database, query optimization, database tuning, sharding, dynamodb, clickhouse, redis, nosql]
- name: optimisation and forecasting
  terms: [operations research, linear programming, gurobi, cplex, mathematical optimization, time series forecasting, vehicle routing, discrete event simulation, integer programming, anylogic, stochastic modeling, combinatorial optimization]
- name: causal inference
  terms: [causal inference, econometrics, bayesian, marketing mix modeling, incrementality, uplift modeling, difference-in-differences, propensity score, stata, instrumental variable, quasi-experimental, synthetic control]
- name: containers and cloud tooling
  terms: [kubernetes, k8s, docker, terraform, openshift, argocd, gitops, infrastructure as code, service mesh, istio, ci/cd, ansible, helm chart, cloud native]
- name: cloud migration
  terms: [cloud migration, aws, azure, gcp, google cloud, lift and shift, landing zone, multi-cloud, hybrid cloud, serverless, data center exit, amazon web services]
- name: cloud costs
  terms: [finops, cloud cost, cloud spend, aws bill, reserved instances, cloud bill, cloudability, kubecost, cloudhealth, cloud economics, aws costs, spot instances]
- name: site reliability
  terms: [site reliability, sre, observability, datadog, grafana, opentelemetry, pagerduty, chaos engineering, error budget, new relic, high availability, blameless postmortem]
- name: mobile apps
  terms: [ios, android, swiftui, kotlin, react native, flutter, mobile app, xcode, jetpack compose, objective-c, iphone app, app store, testflight]
- name: web front ends
  terms: [reactjs, react.js, next.js, vue, angular, svelte, typescript, javascript, tailwind css, frontend, front-end development, web app]
- name: websites and content systems
  terms: [wordpress, drupal, webflow, squarespace, wix, contentful, headless cms, sitecore, adobe experience manager, website redesign, web design, website build]
- name: Java and .NET
  terms: [java, spring boot, jvm, scala, c#, asp.net, dotnet, j2ee, blazor, entity framework, jakarta ee, quarkus]
- name: scripting back ends
  terms: [python, django, fastapi, ruby on rails, laravel, php, node.js, nodejs, symfony, nestjs, express.js, elixir phoenix]
- name: systems programming
  terms: [c++, rust programming, golang, linux kernel, compiler, llvm, ebpf, webassembly, systems programming, device driver, rustlang, memory safety]
- name: legacy systems
  terms: [mainframe, cobol, as400, ibm i, z/os, legacy modernization, legacy system, replatforming, technical debt, monolith, application modernization, ibm cics]
- name: test automation
  terms: [test automation, selenium, cypress testing, appium, automated testing, istqb, load testing, jmeter, regression testing, sdet, qa automation, test-driven development]
- name: developer communities
  terms: [open source, developer relations, devrel, developer advocate, oss maintainer, cncf, linux foundation, apache foundation, developer community, open core, hackathon, developer evangelist]
- name: workflow automation
  terms: [rpa, robotic process automation, uipath, zapier, power automate, no-code, low-code, airtable, n8n, blue prism, power apps, outsystems, workato]
- name: blockchains
  terms: [blockchain, smart contract, solidity, ethereum, defi, web3, stablecoin, bitcoin, solana, nft, tokenomics, zero-knowledge proof, digital asset custody]
- name: extended reality
  terms: [virtual reality, augmented reality, mixed reality, vr, xr, hololens, oculus, vision pro, spatial computing, arkit, metaverse, immersive technology]
- name: game development
  terms: [unreal engine, unity3d, unity engine, godot, gameplay, level design, game design, indie game, aaa games, game jam, free-to-play, mobile games]
- name: quantum technology
  terms: [quantum computing, qubit, qiskit, quantum algorithm, trapped ion, quantum sensing, post-quantum, quantum error correction, quantum information, quantum key distribution, quantum annealing, quantum technology]
- name: mapping and earth observation
  terms: [gis, arcgis, qgis, geospatial, remote sensing, earth observation, satellite imagery, photogrammetry, cartography, postgis, esri, synthetic aperture radar]
- name: user research
  terms: [user research, ux research, usability testing, user interviews, journey mapping, contextual inquiry, card sorting, diary study, usertesting, service design, human-centered design, researchops]
- name: interface design
  terms: [figma, design system, ui design, wireframe, interaction design, design tokens, ui kit, ux design, information architecture, ux writing, component library, clickable prototype]
- name: online safety
  terms: [trust and safety, content moderation, online safety, misinformation, disinformation, digital services act, platform integrity, age verification, deepfake, fact-checking, online harms, hate speech]
- name: APIs and integration
  terms: [api design, graphql, rest api, mulesoft, ipaas, boomi, api gateway, openapi, grpc, webhook, apigee, electronic data interchange]
- name: distributed systems
  terms: [distributed systems, microservices, domain-driven design, scalability, low latency, multi-tenant, fault tolerance, software architecture, high throughput, consensus protocol, load balancing, backend architecture]
- name: developer productivity
  terms: [platform engineering, developer experience, developer productivity, dora metrics, bazel, monorepo, github actions, internal developer platform, release engineering, feature flag, jenkins pipeline, devex]
- name: technical writing
  terms: [technical writing, api documentation, docs-as-code, dita, madcap flare, developer documentation, user manual, knowledge base, technical author, technical writer, product documentation, information mapping]
- name: training data
  terms: [data labeling, data annotation, rlhf, synthetic data, human-in-the-loop, training data, labelbox, model evaluation, llm evals, preference data, fine-tuning, image annotation, labeled data]
- name: chat assistants
  terms: [chatbot, ai assistant, dialogflow, conversation design, support automation, ticket deflection, whatsapp business, virtual agent, amazon lex, conversational commerce, ai receptionist, agent assist]
- name: knowledge graphs
  terms: [knowledge graph, ontology, neo4j, graph database, sparql, semantic web, linked data, entity resolution, rdf, controlled vocabulary, graph analytics, taxonomist]
- name: cryptography
  terms: [cryptography, encryption, pki, homomorphic, hardware security module, key management, differential privacy, confidential computing, secure enclave, multi-party computation, fips 140, federated learning]
- name: digital identity
  terms: [identity verification, digital identity, biometrics, liveness detection, verifiable credential, eidas, onfido, jumio, document verification, e-signature, self-sovereign identity, aadhaar]
- name: computer graphics
  terms: [computer graphics, shader, vulkan, opengl, webgl, ray tracing, three.js, directx, siggraph, real-time rendering, 3d rendering, webgpu]
- name: game publishing
  terms: [game publishing, steam wishlist, live operations, game monetization, console certification, game economy, gamescom, game publisher, steam launch, game porting, hypercasual, roblox]
- name: real-time communication
  terms: [webrtc, voip, sip trunking, cpaas, twilio, unified communications, ucaas, pbx, video conferencing, business phone system, a2p messaging, telephony]
- name: clinical AI
  terms: [clinical ai, medical ai, ambient scribe, ai scribe, clinical decision support, radiology ai, digital pathology, healthcare ai, clinical nlp, computer-aided diagnosis, health ai, ambient documentation]
