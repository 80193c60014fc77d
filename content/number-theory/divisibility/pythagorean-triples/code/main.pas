// Trójki pitagorejskie: generuje je ze wzorów Euklidesa.
// Wejście: n, największa dozwolona przeciwprostokątna.
// Wyjście: liczba trójek, a pod nią trójki a < b < c, po jednej w wierszu.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TTriple = record
    A, B, C: Integer;
  end;
  TTriples = array of TTriple;

function ComputeGcd(A, B: Integer): Integer;
begin
  if B = 0 then
    Result := A
  else
    Result := ComputeGcd(B, A mod B);
end;

function PythagoreanTriples(N: Integer): TTriples;
var
  U, V, A, B, C, K, Count: Integer;
begin
  Result := nil;
  Count := 0;
  U := 2;
  while U * U < N do
  begin
    for V := 1 to U - 1 do
    begin
      // Taka para dałaby wielokrotność innej trójki.
      if not Odd(U + V) or (ComputeGcd(U, V) <> 1) then
        Continue;
      A := Min(U * U - V * V, 2 * U * V);
      B := Max(U * U - V * V, 2 * U * V);
      C := U * U + V * V;
      // Dla C > N ta pętla nie wykona się ani razu.
      for K := 1 to N div C do
      begin
        if Count = Length(Result) then
          SetLength(Result, 2 * Count + 1);
        Result[Count].A := K * A;
        Result[Count].B := K * B;
        Result[Count].C := K * C;
        Inc(Count);
      end;
    end;
    Inc(U);
  end;
  SetLength(Result, Count);
end;

var
  N: Integer;
  Triples: TTriples;
  Triple: TTriple;
begin
  Read(N);
  Triples := PythagoreanTriples(N);
  WriteLn(Length(Triples));
  for Triple in Triples do
    WriteLn(Triple.A, ' ', Triple.B, ' ', Triple.C);
end.
