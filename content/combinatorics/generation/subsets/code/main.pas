// Generowanie podzbiorów: za pomocą masek bitowych i rekurencyjnie.
// Wejście: n, a potem n liczb.
// Wyjście: podzbiory z pierwszej metody, pusty wiersz i podzbiory z drugiej.
program Main;

{$mode objfpc}{$H+}

type
  TValues = array of Integer;
  TVisitor = procedure(const Subset: TValues);

// Maska typu Integer wystarcza dla najwyżej 30 elementów.
procedure GenerateSubsets(const Values: TValues; Visit: TVisitor);
var
  Subset: TValues;
  Mask, I: Integer;
begin
  for Mask := 0 to (1 shl Length(Values)) - 1 do
  begin
    Subset := nil;
    for I := 0 to High(Values) do
      // Bit o wadze 2^I mówi, czy bierzemy element o indeksie I.
      if (Mask and (1 shl I)) <> 0 then
        Insert(Values[I], Subset, Length(Subset));
    Visit(Subset);
  end;
end;

procedure GenerateSubsetsRecursive(const Values: TValues; Visit: TVisitor);
var
  Subset: TValues = nil;

  // Podzbiór to pierwsze Size pól tablicy, więc niczego nie trzeba usuwać.
  procedure ExtendSubset(Index, Size: Integer);
  begin
    if Index = Length(Values) then
      Visit(Copy(Subset, 0, Size))
    else
    begin
      ExtendSubset(Index + 1, Size);
      Subset[Size] := Values[Index];
      ExtendSubset(Index + 1, Size + 1);
    end;
  end;

begin
  SetLength(Subset, Length(Values));
  ExtendSubset(0, 0);
end;

procedure PrintSubset(const Subset: TValues);
var
  I: Integer;
begin
  Write('{');
  for I := 0 to High(Subset) do
  begin
    if I > 0 then
      Write(', ');
    Write(Subset[I]);
  end;
  WriteLn('}');
end;

var
  Values: TValues;
  N, I: Integer;
begin
  Read(N);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);
  GenerateSubsets(Values, @PrintSubset);
  WriteLn;
  GenerateSubsetsRecursive(Values, @PrintSubset);
end.
