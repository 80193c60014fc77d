# Rozszerzony algorytm Euklidesa: znajduje d = NWD(a, b) = a * x + b * y.
# Wejście: liczba par, a potem pary liczb całkowitych a i b.
# Wyjście: d, x, y z wersji iteracyjnej, a pod nimi z rekurencyjnej.

# Każdy wiersz spełnia równość r = a * x + b * y.
Row = Struct.new(:r, :x, :y)

# Dla ujemnych danych r może wyjść ujemne; znak zmieniamy w całym wierszu.
def normalize_sign(row)
  row.r.negative? ? Row.new(-row.r, -row.x, -row.y) : row
end

def extended_euclid(a, b)
  u = Row.new(a, 1, 0)
  v = Row.new(b, 0, 1)
  until v.r.zero?
    q = u.r / v.r
    u, v = v, Row.new(u.r - q * v.r, u.x - q * v.x, u.y - q * v.y)
  end
  normalize_sign(u)
end

def extended_euclid_recursive(a, b)
  return normalize_sign(Row.new(a, 1, 0)) if b.zero?

  q, remainder = a.divmod(b)
  row = extended_euclid_recursive(b, remainder)
  # Do równości dla mniejszej pary wstawiamy a mod b = a - q * b.
  Row.new(row.r, row.y, row.x - q * row.y)
end

def main
  query_count, *numbers = $stdin.read.split.map(&:to_i)
  numbers.each_slice(2).first(query_count).each do |a, b|
    puts extended_euclid(a, b).to_a.join(' ')
    puts extended_euclid_recursive(a, b).to_a.join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
