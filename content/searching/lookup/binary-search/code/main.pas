// Wyszukiwanie binarne: znajduje klucz w posortowanej tablicy.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
program Main;

{$mode objfpc}{$H+}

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

var
  Values: array of Integer;
  Count, QueryCount, Key, I: Integer;
begin
  Read(Count, QueryCount);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  for I := 1 to QueryCount do
  begin
    Read(Key);
    WriteLn(BinarySearch(Values, Key));
  end;
end.
