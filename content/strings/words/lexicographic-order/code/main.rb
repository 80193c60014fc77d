# Porządek leksykograficzny: porównuje napisy według kodów znaków.
# Wejście: q, a potem q par napisów, każdy napis w osobnym wierszu.
# Wyjście: znak <, = albo > dla każdej pary.

RELATION_SYMBOLS = { -1 => '<', 0 => '=', 1 => '>' }.freeze

# Zwraca -1, gdy first < second, 1, gdy first > second, a inaczej 0.
def compare_texts(first, second)
  shorter_length = [first.bytesize, second.bytesize].min
  shorter_length.times do |i|
    # Bajty UTF-8 dają ten sam porządek co kody znaków.
    order = first.getbyte(i) <=> second.getbyte(i)
    return order unless order.zero?
  end
  # Jeden napis jest prefiksem drugiego, więc rozstrzyga długość.
  first.bytesize <=> second.bytesize
end

def main
  pair_count = $stdin.gets.to_i
  pair_count.times do
    first = $stdin.gets.to_s.chomp
    second = $stdin.gets.to_s.chomp
    puts RELATION_SYMBOLS[compare_texts(first, second)]
  end
end

main if __FILE__ == $PROGRAM_NAME
