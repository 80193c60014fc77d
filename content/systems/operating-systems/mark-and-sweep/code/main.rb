# Sterta z odśmiecaniem metodą „oznacz i zamieć”.
# Wejście: c, r, q, a potem q poleceń: new, root i b, field a i b lub gc.
# Wyjście: dla new adres obiektu albo -1, dla gc liczba zwolnionych obiektów.

class MarkSweepHeap
  NULL_ADDRESS = -1

  Cell = Struct.new(:fields, :marked)

  def initialize(capacity, root_count)
    @cells = Array.new(capacity) { create_cell }
    @roots = Array.new(root_count, NULL_ADDRESS)
    sweep_cells
  end

  def set_root(index, target)
    @roots[index] = target
  end

  def set_field(address, index, target)
    @cells[address].fields[index] = target
  end

  # Zwraca NULL_ADDRESS, gdy całą stertę zajmują żywe obiekty.
  def allocate_object
    return NULL_ADDRESS if @free_list.empty? && collect_garbage.zero?

    address = @free_list.shift
    @cells[address] = create_cell
    address
  end

  # Zwraca liczbę zwolnionych obiektów.
  def collect_garbage
    free_before = @free_list.size
    mark_reachable
    sweep_cells
    @free_list.size - free_before
  end

  private

  def create_cell
    Cell.new([NULL_ADDRESS, NULL_ADDRESS], false)
  end

  def mark_reachable
    stack = []
    mark_targets(@roots, stack)
    mark_targets(stack.pop.fields, stack) until stack.empty?
  end

  def mark_targets(targets, stack)
    targets.each do |address|
      # Bit sprawia, że nawet obiekt z cyklu trafia na stos tylko raz.
      next if address == NULL_ADDRESS || @cells[address].marked

      @cells[address].marked = true
      stack << @cells[address]
    end
  end

  def sweep_cells
    # Dotąd wolne komórki są nieoznaczone, więc wrócą na listę.
    @free_list = @cells.each_index.reject { |address| @cells[address].marked }
    @cells.each { |cell| cell.marked = false }
  end
end

def main
  capacity, root_count, command_count = gets.split.map(&:to_i)
  heap = MarkSweepHeap.new(capacity, root_count)
  command_count.times do
    command, *operands = gets.split
    case command
    when "new" then puts heap.allocate_object
    when "root" then heap.set_root(*operands.map(&:to_i))
    when "field" then heap.set_field(*operands.map(&:to_i))
    when "gc" then puts heap.collect_garbage
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
