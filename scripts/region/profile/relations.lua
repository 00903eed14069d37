local relations = {}

local function is_country_boundary(find_tag)
  return find_tag("boundary") == "administrative" and find_tag("admin_level") == "2"
end

local function is_hiking_route(find_tag)
  return find_tag("route") == "hiking" or find_tag("route") == "foot"
end

function relations.scan_relation(relation)
  local function find_tag(key) return relation:Find(key) end
  if is_country_boundary(find_tag) or is_hiking_route(find_tag) then relation:Accept() end
end

-- A way's relations can be iterated only once, so this reads everything that the layers need from them.
function relations.read_membership(way)
  local function find_tag(key) return way:FindInRelation(key) end
  local membership = {}
  while way:NextRelation() do
    if is_country_boundary(find_tag) then
      membership.is_country_boundary = true
    else
      local name = find_tag("name") ~= "" and find_tag("name") or find_tag("ref")
      -- The order of relations varies between runs. Alphabetical order gives the ways of a trail the same name.
      if name ~= "" and (not membership.trail_name or name < membership.trail_name) then membership.trail_name = name end
    end
  end
  return membership
end

return relations
