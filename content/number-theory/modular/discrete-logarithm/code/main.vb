' Logarytm dyskretny: szuka najmniejszego x, dla którego a^x mod m = b.
' Wejście: liczba zapytań, a potem trójki a, b, m, gdzie 0 <= a, b < m.
' Wyjście: dla każdej trójki wykładnik x albo BRAK.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    ' Rozwiązuje start * a^x = b (mod m) dla względnie pierwszych a i m.
    Function BabyStepGiantStep(
            start As Long, a As Long, b As Long, m As Long) As Long?
        If start Mod m = b Mod m Then
            Return 0
        End If
        Dim n As Long = CLng(Math.Floor(Math.Sqrt(m))) + 1
        Dim babySteps As New Dictionary(Of Long, Long)
        Dim multiplier As Long = 1
        For j As Long = 0 To n - 1
            ' Większe j nadpisuje mniejsze, bo daje mniejszy wykładnik.
            babySteps(b * multiplier Mod m) = j
            multiplier = multiplier * a Mod m
        Next
        Dim value As Long = start
        For i As Long = 1 To n
            value = value * multiplier Mod m
            Dim j As Long
            If babySteps.TryGetValue(value, j) Then
                Return i * n - j
            End If
        Next
        Return Nothing
    End Function

    Function DiscreteLogarithm(a As Long, b As Long, m As Long) As Long?
        Dim power As Long = 1 Mod m
        Dim offset As Long = 0
        Dim coprimePart As Long = m
        ' Usuwamy z modułu czynniki wspólne z a i sprawdzamy początkowe potęgi.
        While ComputeGcd(a, coprimePart) > 1
            If power = b Then
                Return offset
            End If
            coprimePart \= ComputeGcd(a, coprimePart)
            power = power * a Mod m
            offset += 1
        End While
        ' Usunięta część modułu dzieli dalsze potęgi, więc musi dzielić b.
        If b Mod (m \ coprimePart) <> 0 Then
            Return Nothing
        End If
        ' Suma liczby i wartości Nothing typu Long? także wynosi Nothing.
        Return offset + BabyStepGiantStep(power, a, b, coprimePart)
    End Function

    Function ComputeGcd(a As Long, b As Long) As Long
        Return If(b = 0, a, ComputeGcd(b, a Mod b))
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 0 To queryCount - 1
            Dim a As Long = Long.Parse(tokens(1 + 3 * i))
            Dim b As Long = Long.Parse(tokens(2 + 3 * i))
            Dim m As Long = Long.Parse(tokens(3 + 3 * i))
            Dim exponent As Long? = DiscreteLogarithm(a, b, m)
            Console.WriteLine(If(exponent?.ToString(), "BRAK"))
        Next
    End Sub
End Module
