// Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
program Main;

{$mode objfpc}{$H+}
{$assertions on}

function BinarySearch(const Values: array of Integer; Key: Integer): Integer;
var
  Left, Right, Middle: Integer;
begin
  Left := 0;
  Right := Length(Values);
  // Elementy przed Left są mniejsze od klucza, a od Right wzwyż nie są.
  while Left < Right do
  begin
    // Suma Left + Right mogłaby przekroczyć zakres typu.
    Middle := Left + (Right - Left) div 2;
    if Values[Middle] < Key then
      Left := Middle + 1
    else
      Right := Middle;
  end;
  if (Left < Length(Values)) and (Values[Left] = Key) then
    Result := Left
  else
    Result := -1;
end;

// Niezbadany przedział to [Left, Right), na początku cała tablica.
function BinarySearchRecursive(const Values: array of Integer;
  Key, Left, Right: Integer): Integer;
var
  Middle: Integer;
begin
  if Left = Right then
  begin
    if (Left < Length(Values)) and (Values[Left] = Key) then
      Exit(Left);
    Exit(-1);
  end;
  Middle := Left + (Right - Left) div 2;
  if Values[Middle] < Key then
    Result := BinarySearchRecursive(Values, Key, Middle + 1, Right)
  else
    Result := BinarySearchRecursive(Values, Key, Left, Middle);
end;

var
  Values: array of Integer;
  Count, QueryCount, Key, Index, I: Integer;
begin
  Read(Count, QueryCount);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  for I := 1 to QueryCount do
  begin
    Read(Key);
    Index := BinarySearch(Values, Key);
    // Obie wersje muszą wskazać ten sam indeks.
    Assert(Index = BinarySearchRecursive(Values, Key, 0, Count));
    WriteLn(Index);
  end;
end.
