// Domknięcie przechodnie grafu skierowanego: algorytm Warshalla na bitach.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: macierz osiągalności, n wierszy po n zer i jedynek.
program Main;

{$mode objfpc}{$H+}

const
  WordBits = 64;

type
  TBitRow = array of QWord;
  TBitMatrix = array of TBitRow;

function GetBit(const Row: TBitRow; J: Integer): Boolean;
begin
  Result := Odd(Row[J div WordBits] shr (J mod WordBits));
end;

procedure SetBit(var Row: TBitRow; J: Integer);
var
  Mask: QWord;
begin
  Mask := QWord(1) shl (J mod WordBits);
  Row[J div WordBits] := Row[J div WordBits] or Mask;
end;

// Zamienia w miejscu macierz sąsiedztwa na macierz osiągalności.
procedure TransitiveClosure(var Reachable: TBitMatrix);
var
  K, I, Index: Integer;
begin
  for K := 0 to High(Reachable) do
    for I := 0 to High(Reachable) do
      // Kto dochodzi do K, dojdzie wszędzie tam, dokąd dochodzi K.
      if GetBit(Reachable[I], K) then
        for Index := 0 to High(Reachable[I]) do
          Reachable[I, Index] := Reachable[I, Index] or Reachable[K, Index];
end;

var
  Matrix: TBitMatrix;
  N, M, I, J, U, V: Integer;
begin
  Read(N, M);
  SetLength(Matrix, N, (N + WordBits - 1) div WordBits);
  for I := 1 to M do
  begin
    Read(U, V);
    SetBit(Matrix[U], V);
  end;

  TransitiveClosure(Matrix);

  for I := 0 to N - 1 do
  begin
    for J := 0 to N - 1 do
    begin
      if J > 0 then
        Write(' ');
      Write(Ord(GetBit(Matrix[I], J)));
    end;
    WriteLn;
  end;
end.
