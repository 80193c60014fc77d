// Ułamki łańcuchowe: rozwija ułamek m/n i oblicza jego redukty.
// Wejście: liczba ułamków, a potem pary m, n, gdzie n > 0.
// Wyjście: dla każdego ułamka wiersz wyrazów i wiersz reduktów.
program Main;

{$mode objfpc}{$H+}

type
  TConvergent = record
    P, Q: Int64;
  end;
  TConvergents = array of TConvergent;
  TTerms = array of Int64;

function ExpandContinuedFraction(M, N: Int64): TTerms;
var
  Term, Remainder: Int64;
begin
  Result := nil;
  while N <> 0 do
  begin
    Term := M div N;
    Remainder := M mod N;
    // Operator div zaokrągla w stronę zera, a trzeba zaokrąglić w dół.
    if Remainder < 0 then
    begin
      Dec(Term);
      Inc(Remainder, N);
    end;
    Insert(Term, Result, Length(Result));
    M := N;
    N := Remainder;
  end;
end;

function ComputeConvergents(const Terms: TTerms): TConvergents;
var
  // U i V to dwa ostatnie redukty, na początku umowne 0/1 i 1/0.
  U: TConvergent = (P: 0; Q: 1);
  V: TConvergent = (P: 1; Q: 0);
  K: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Terms));
  for K := 0 to High(Terms) do
  begin
    Result[K].P := Terms[K] * V.P + U.P;
    Result[K].Q := Terms[K] * V.Q + U.Q;
    U := V;
    V := Result[K];
  end;
end;

var
  QueryCount, I, K: Integer;
  M, N: Int64;
  Terms: TTerms;
  Convergents: TConvergents;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(M, N);
    Terms := ExpandContinuedFraction(M, N);
    Convergents := ComputeConvergents(Terms);

    Write(Terms[0]);
    for K := 1 to High(Terms) do
      Write(' ', Terms[K]);
    WriteLn;
    Write(Convergents[0].P, '/', Convergents[0].Q);
    for K := 1 to High(Convergents) do
      Write(' ', Convergents[K].P, '/', Convergents[K].Q);
    WriteLn;
  end;
end.
