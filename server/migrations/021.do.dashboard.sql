-- The dashboard counts these without reading the group's other payments.
create index on payments (group_id) where refund_request = 'open';
