# Indeks odwrócony: znajduje dokumenty ze wszystkimi słowami zapytania.
# Wejście: n i n dokumentów, q i q niepustych zapytań, po jednym w wierszu.
# Wyjście: dla każdego zapytania liczba dokumentów i ich numery od zera.

class InvertedIndex
  def initialize
    # Dla każdego słowa rosnące numery dokumentów.
    @postings = {}
    @document_count = 0
  end

  def add_document(words)
    id = @document_count
    @document_count += 1
    words.each do |word|
      @postings[word] ||= []
      # Bieżący numer może stać tylko na końcu listy.
      @postings[word] << id unless @postings[word].last == id
    end
  end

  def find_documents(words)
    lists = words.map { |word| @postings.fetch(word, []) }
    # Najkrótsza lista ogranicza długość każdego wyniku pośredniego.
    shortest, *others = lists.sort_by(&:size)
    others.reduce(shortest.dup) { |result, ids| intersect_lists(result, ids) }
  end

  private

  def intersect_lists(a, b)
    common = []
    i = j = 0
    while i < a.size && j < b.size
      if a[i] == b[j]
        common << a[i]
        i += 1
        j += 1
      elsif a[i] < b[j]
        i += 1
      else
        j += 1
      end
    end
    common
  end
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  index = InvertedIndex.new
  gets.to_i.times { index.add_document(gets.split) }
  gets.to_i.times do
    ids = index.find_documents(gets.split)
    puts [ids.size, *ids].join(" ")
  end
end

main if __FILE__ == $PROGRAM_NAME
