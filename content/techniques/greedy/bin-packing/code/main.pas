// Pakowanie do pojemników metodą FFD: wynik bliski najmniejszemu możliwemu.
// Wejście: n i pojemność, a potem n dodatnich rozmiarów.
// Wyjście: liczba pojemników i zawartość każdego z nich albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections;

type
  TIntegers = array of Integer;
  TIntegerArrayHelper = specialize TArrayHelper<Integer>;
  TBin = record
    FreeSpace: Integer;
    Sizes: TIntegers;
  end;
  TBins = array of TBin;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla dwóch
// sklejonych ciągów rosnących.
procedure ShuffleSizes(var Sizes: TIntegers);
var
  Saved, I, J: Integer;
begin
  for I := High(Sizes) downto 1 do
  begin
    J := Random(I + 1);
    Saved := Sizes[I];
    Sizes[I] := Sizes[J];
    Sizes[J] := Saved;
  end;
end;

// Zwraca False, gdy któryś przedmiot przekracza pojemność.
function PackFirstFitDecreasing(const Sizes: TIntegers; Capacity: Integer;
  out Bins: TBins): Boolean;
var
  Ascending: TIntegers;
  Size, I, J: Integer;
begin
  Ascending := Copy(Sizes);
  ShuffleSizes(Ascending);
  TIntegerArrayHelper.Sort(Ascending);
  Bins := nil;
  // Małe przedmioty zostają na koniec, żeby wypełnić luki po dużych.
  for I := High(Ascending) downto 0 do
  begin
    Size := Ascending[I];
    if Size > Capacity then
      Exit(False);
    J := 0;
    while (J < Length(Bins)) and (Bins[J].FreeSpace < Size) do
      Inc(J);
    if J = Length(Bins) then
    begin
      SetLength(Bins, J + 1);
      Bins[J].FreeSpace := Capacity;
    end;
    Insert(Size, Bins[J].Sizes, Length(Bins[J].Sizes));
    Dec(Bins[J].FreeSpace, Size);
  end;
  Result := True;
end;

procedure PrintBins(const Bins: TBins);
var
  Bin: TBin;
  I: Integer;
begin
  WriteLn(Length(Bins));
  for Bin in Bins do
  begin
    Write(Bin.Sizes[0]);
    for I := 1 to High(Bin.Sizes) do
      Write(' ', Bin.Sizes[I]);
    WriteLn;
  end;
end;

var
  Sizes: TIntegers;
  Bins: TBins;
  Count, Capacity, I: Integer;
begin
  Read(Count, Capacity);
  SetLength(Sizes, Count);
  for I := 0 to Count - 1 do
    Read(Sizes[I]);

  if PackFirstFitDecreasing(Sizes, Capacity, Bins) then
    PrintBins(Bins)
  else
    WriteLn('BRAK');
end.
