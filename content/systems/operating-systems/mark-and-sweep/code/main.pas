// Sterta z odśmiecaniem metodą „oznacz i zamieć”.
// Wejście: c, r, q, a potem q poleceń: new, root i b, field a i b lub gc.
// Wyjście: dla new adres obiektu albo -1, dla gc liczba zwolnionych obiektów.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  NullAddress = -1;

type
  TCell = record
    Fields: array[0..1] of Integer;
    Marked: Boolean;
  end;
  TMarkSweepHeap = record
    Cells: array of TCell;
    Roots, FreeList: array of Integer;
    FreeCount: Integer;
  end;

procedure MarkReachable(var Heap: TMarkSweepHeap);
var
  Stack: array of Integer = nil;
  StackSize: Integer = 0;

  procedure MarkTargets(const Targets: array of Integer);
  var
    Address: Integer;
  begin
    // Bit sprawia, że nawet obiekt z cyklu trafia na stos tylko raz.
    for Address in Targets do
      if (Address <> NullAddress) and not Heap.Cells[Address].Marked then
      begin
        Heap.Cells[Address].Marked := True;
        Stack[StackSize] := Address;
        Inc(StackSize);
      end;
  end;

begin
  SetLength(Stack, Length(Heap.Cells));
  MarkTargets(Heap.Roots);
  while StackSize > 0 do
  begin
    Dec(StackSize);
    MarkTargets(Heap.Cells[Stack[StackSize]].Fields);
  end;
end;

procedure SweepCells(var Heap: TMarkSweepHeap);
var
  Address: Integer;
begin
  // Przydzielamy z końca listy, więc tam ma leżeć najmniejszy adres.
  Heap.FreeCount := 0;
  for Address := High(Heap.Cells) downto 0 do
  begin
    if not Heap.Cells[Address].Marked then
    begin
      Heap.FreeList[Heap.FreeCount] := Address;
      Inc(Heap.FreeCount);
    end;
    Heap.Cells[Address].Marked := False;
  end;
end;

function CreateHeap(Capacity, RootCount: Integer): TMarkSweepHeap;
var
  I: Integer;
begin
  Result := Default(TMarkSweepHeap);
  SetLength(Result.Cells, Capacity);
  SetLength(Result.FreeList, Capacity);
  SetLength(Result.Roots, RootCount);
  for I := 0 to RootCount - 1 do
    Result.Roots[I] := NullAddress;
  SweepCells(Result);
end;

// Zwraca liczbę zwolnionych obiektów.
function CollectGarbage(var Heap: TMarkSweepHeap): Integer;
var
  FreeBefore: Integer;
begin
  FreeBefore := Heap.FreeCount;
  MarkReachable(Heap);
  SweepCells(Heap);
  Result := Heap.FreeCount - FreeBefore;
end;

// Zwraca NullAddress, gdy całą stertę zajmują żywe obiekty.
function AllocateObject(var Heap: TMarkSweepHeap): Integer;
begin
  if (Heap.FreeCount = 0) and (CollectGarbage(Heap) = 0) then
    Exit(NullAddress);
  Dec(Heap.FreeCount);
  Result := Heap.FreeList[Heap.FreeCount];
  Heap.Cells[Result].Fields[0] := NullAddress;
  Heap.Cells[Result].Fields[1] := NullAddress;
end;

var
  Heap: TMarkSweepHeap;
  Capacity, RootCount, CommandCount, I: Integer;
  Line: string;
  Tokens: TStringArray;
begin
  ReadLn(Capacity, RootCount, CommandCount);
  Heap := CreateHeap(Capacity, RootCount);
  for I := 1 to CommandCount do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' ']);
    case Tokens[0] of
      'new':
        WriteLn(AllocateObject(Heap));
      'root':
        Heap.Roots[StrToInt(Tokens[1])] := StrToInt(Tokens[2]);
      'field':
        Heap.Cells[StrToInt(Tokens[1])].Fields[StrToInt(Tokens[2])] :=
          StrToInt(Tokens[3]);
      'gc':
        WriteLn(CollectGarbage(Heap));
    end;
  end;
end.
