// Sortowanie introspektywne: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  InsertionThreshold = 16;

procedure SwapValues(var First, Second: Integer);
var
  Saved: Integer;
begin
  Saved := First;
  First := Second;
  Second := Saved;
end;

procedure InsertionSort(var Values: array of Integer);
var
  I, J, Key: Integer;
begin
  for I := 1 to High(Values) do
  begin
    Key := Values[I];
    J := I;
    while (J > 0) and (Values[J - 1] > Key) do
    begin
      Values[J] := Values[J - 1];
      Dec(J);
    end;
    Values[J] := Key;
  end;
end;

procedure SiftDown(var Values: array of Integer; Parent, Size: Integer);
var
  Child: Integer;
begin
  while 2 * Parent + 1 < Size do
  begin
    Child := 2 * Parent + 1;
    if (Child + 1 < Size) and (Values[Child + 1] > Values[Child]) then
      Inc(Child);
    if Values[Parent] >= Values[Child] then
      Exit;
    SwapValues(Values[Parent], Values[Child]);
    Parent := Child;
  end;
end;

procedure HeapSort(var Values: array of Integer);
var
  Parent, Last: Integer;
begin
  for Parent := Length(Values) div 2 - 1 downto 0 do
    SiftDown(Values, Parent, Length(Values));
  for Last := High(Values) downto 1 do
  begin
    SwapValues(Values[0], Values[Last]);
    SiftDown(Values, 0, Last);
  end;
end;

procedure OrderPair(var First, Second: Integer);
begin
  if First > Second then
    SwapValues(First, Second);
end;

// Podział Hoare'a. Zwraca ostatni indeks lewej części.
function PartitionRange(var Values: array of Integer;
  Left, Right: Integer): Integer;
var
  Middle, Pivot, I, J: Integer;
begin
  Middle := Left + (Right - Left) div 2;
  // Po tych trzech krokach mediana z trzech leży pośrodku.
  OrderPair(Values[Left], Values[Middle]);
  OrderPair(Values[Middle], Values[Right]);
  OrderPair(Values[Left], Values[Middle]);
  Pivot := Values[Middle];
  I := Left;
  J := Right;
  while True do
  begin
    while Values[I] < Pivot do
      Inc(I);
    while Values[J] > Pivot do
      Dec(J);
    if I >= J then
      Exit(J);
    SwapValues(Values[I], Values[J]);
    Inc(I);
    Dec(J);
  end;
end;

// Sortuje fragment od Left do Right włącznie.
procedure SortRange(var Values: array of Integer;
  Left, Right, DepthLimit: Integer);
var
  Split: Integer;
begin
  if Right - Left + 1 <= InsertionThreshold then
    // Wycinek tablicy nie jest kopią, a jego indeksy biegną od zera.
    InsertionSort(Values[Left..Right])
  else if DepthLimit = 0 then
    // Dalsze podziały groziłyby czasem kwadratowym.
    HeapSort(Values[Left..Right])
  else
  begin
    Split := PartitionRange(Values, Left, Right);
    SortRange(Values, Left, Split, DepthLimit - 1);
    SortRange(Values, Split + 1, Right, DepthLimit - 1);
  end;
end;

procedure Introsort(var Values: array of Integer);
begin
  // BsrDWord daje numer najstarszego bitu: logarytm zaokrąglony w dół.
  if Length(Values) > 1 then
    SortRange(Values, 0, High(Values), 2 * BsrDWord(Length(Values)));
end;

var
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  Introsort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
