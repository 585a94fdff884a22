# Data, analytics and artificial intelligence.

- id: machine-learning
  name: Machine learning engineer
  plural: machine learning engineers
  near: [data-scientist, software-engineer, data-engineer]
  titles: [machine learning engineer, ml engineer, mle, ai engineer, ai developer, ai architect, llm engineer, deep learning engineer, computer vision engineer, nlp engineer, perception engineer, mlops engineer, prompt engineer, applied scientist, ai expert, ai consultant]
  heads: [chief ai officer, chief artificial intelligence officer]
  areas: [machine learning, ml, ai, artificial intelligence, applied ai, generative ai, genai, computer vision, nlp, natural language processing, deep learning, mlops, ai engineering, conversational ai, ml platform, ml infrastructure]
  duty: train AI models and put them into products
  leads: set AI strategy and choose models and vendors
  terms: [pytorch, llm, large language model, fine tuning, retrieval augmented generation, recommender system, model training, neural network, tensorflow, hugging face, langchain, rag, embeddings, ai agents, model deployment, model serving, object detection, speech recognition, feature store, ml pipeline, sagemaker, inference optimisation, ml models, prompt engineering, image recognition, cuda]
  buys: [gpu compute, data labelling, mlops platform, vector database, llm api, model monitoring]

- id: ai-researcher
  name: AI researcher
  plural: AI researchers
  is: machine-learning
  near: [researcher]
  titles: [ai researcher, machine learning researcher, ml researcher, machine learning scientist, ai scientist, ai research scientist, ai safety researcher, alignment researcher, nlp researcher, computer vision scientist]
  areas: [ai research, ai safety, machine learning research]
  at:
    - industries: [ai]
      titles: [research scientist, research engineer, researcher, scientist, chief scientist, member of technical staff]
      areas: [research]
  duty: develop and test new AI methods
  terms: [reinforcement learning, neurips, interpretability, pretraining, foundation model, model evaluation, icml, iclr, cvpr, rlhf, diffusion model, scaling laws, ai alignment, post training, transformer architecture, self supervised learning, multimodal models, representation learning, frontier models, jax, world models]
  buys: [gpu compute, training data]

- id: data-scientist
  name: Data scientist
  plural: data scientists
  near: [machine-learning, data-analyst, statistician]
  titles: [data scientist, decision scientist, product scientist, marketing scientist, operations research analyst]
  areas: [data science, decision science, advanced analytics, operations research]
  duty: build models that predict and explain from data
  leads: lead data science and choose its tools
  terms: [predictive modelling, causal inference, experimentation, statistics, scikit-learn, forecasting model, predictive model, a/b testing, regression model, time series, churn prediction, propensity model, pandas, jupyter, xgboost, feature engineering, bayesian, statistical modelling, anomaly detection, predictive analytics, kaggle, uplift modelling, data mining]
  buys: [data science platform, experimentation platform]

- id: data-analyst
  name: Data analyst
  plural: data analysts
  near: [data-scientist, business-analyst]
  titles: [data analyst, bi analyst, bi developer, product analyst, reporting analyst, web analyst, digital analyst, mis executive, power bi developer, tableau developer, analytics consultant, bi engineer, bi consultant, analista de datos, datenanalyst]
  areas: [analytics, data analytics, business intelligence, bi, product analytics, data visualisation, data analysis]
  duty: turn data into reports that guide decisions
  leads: own company reporting and choose its tools
  terms: [sql, tableau, power bi, looker, dashboard, kpi reporting, building dashboards, ad hoc analysis, cohort analysis, pivot tables, dax, qlik, metabase, alteryx, data cleaning, self service reporting, funnel analysis, mixpanel, reporting automation, data storytelling, advanced excel, power query]
  buys: [business intelligence software, analytics software]

- id: data-engineer
  name: Data engineer
  plural: data engineers
  near: [software-engineer, data-scientist, database-administrator]
  titles: [data engineer, analytics engineer, data architect, etl developer, big data engineer, data warehouse developer, data modeller]
  areas: [data engineering, data platform, data infrastructure, data warehousing, data architecture, big data, data integration]
  duty: build the pipelines that move and store data
  leads: own the data platform and choose its vendors
  terms: [data pipeline, snowflake, dbt, apache spark, airflow, databricks, kafka, etl, bigquery, redshift, data lake, lakehouse, elt, fivetran, pyspark, hadoop, data ingestion, stream processing, dimensional modelling, data factory, dagster, flink, data warehouse, modern data stack]
  buys: [data warehouse, data integration, data observability]

- id: data-leader
  name: Data leader
  plural: data leaders
  near: [data-scientist, data-engineer, data-analyst]
  titles: [data leader, head of data, director of data, data director, vice president of data, vice president data, data steward, data manager, data lead, data owner]
  heads: [chief data officer, chief analytics officer, chief data and analytics officer, cdao]
  areas: [data and analytics, data strategy, data governance, data management, master data, data quality, data and ai, data and insights, enterprise data]
  duty: make company data trusted and usable
  leads: own data strategy and the budget for its tools
  terms: [data catalogue, data lineage, master data management, data mesh, building a data team, collibra, alation, data stewardship, data literacy, data maturity, data products, data ownership, analytics strategy, data organisation, metadata management, data roadmap, data culture, data monetisation, data democratisation, golden record]
  buys: [data platform, data warehouse, business intelligence software, data catalogue]

- id: database-administrator
  name: Database administrator
  plural: database administrators
  is: it
  near: [data-engineer, systems-administrator, backend-engineer]
  titles: [database administrator, dba, database engineer, database developer, database architect, sql developer]
  areas: [database administration, database]
  duty: keep databases fast, safe and backed up
  terms: [sql server, oracle database, query tuning, replication, mysql, postgres, postgresql, mongodb, pl/sql, t-sql, stored procedures, database migration, slow queries, database performance, oracle rac, sharding, database backup, schema design, index tuning, db2, data guard]
  buys: [database software, backup]

- id: ai-governance
  name: AI governance specialist
  plural: AI governance specialists
  near: [privacy, compliance, machine-learning]
  titles: [ai governance specialist, ai ethicist, ai auditor]
  areas: [ai governance, responsible ai, ai ethics, ai risk, ai assurance]
  duty: check that AI is used fairly and lawfully
  terms: [eu ai act, algorithmic bias, iso 42001, model card, ai impact assessment, ai policy, nist ai rmf, explainability, bias audit, algorithmic accountability, trustworthy ai, model governance, ai regulation, fairness testing, aigp, ai inventory, ethical ai, ai compliance, human oversight, algorithmic transparency]
