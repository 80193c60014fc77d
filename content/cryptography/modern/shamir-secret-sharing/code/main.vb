' Dzielenie sekretu Shamira: podział i odtwarzanie, tylko do nauki.
' Wejście: p, n, k, współczynniki, liczba zebranych udziałów i pary x, y.
' Wyjście: wartości n udziałów, a w drugim wierszu odtworzony sekret.
Option Strict On

Imports System
Imports System.Linq
Imports System.Numerics

Structure Share
    Public X As Long
    Public Y As Long
End Structure

Module Program
    ' Pierwszy współczynnik to sekret, a pozostałe muszą być losowe.
    Function SplitSecret(coefficients As Long(), n As Integer,
                         p As Long) As Share()
        Dim shares(n - 1) As Share
        ' Numery zaczynają się od 1, bo wartość w zerze jest sekretem.
        For x As Integer = 1 To n
            Dim y As Long = 0
            For i As Integer = coefficients.Length - 1 To 0 Step -1
                y = (y * x + coefficients(i)) Mod p
            Next
            shares(x - 1) = New Share With {.X = x, .Y = y}
        Next
        Return shares
    End Function

    ' Interpolacja Lagrange'a w zerze. Numery udziałów muszą być różne.
    Function RecoverSecret(shares As Share(), p As Long) As Long
        Dim secret As Long = 0
        For Each share As Share In shares
            Dim numerator As Long = 1
            Dim denominator As Long = 1
            For Each other As Share In shares
                If other.X <> share.X Then
                    ' Dodanie p chroni przed ujemną resztą.
                    Dim difference As Long = (other.X - share.X + p) Mod p
                    numerator = (numerator * other.X) Mod p
                    denominator = (denominator * difference) Mod p
                End If
            Next
            Dim inverse As Long = ComputeInverse(denominator, p)
            Dim weight As Long = (numerator * inverse) Mod p
            secret = (secret + weight * share.Y) Mod p
        Next
        Return secret
    End Function

    ' Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
    Function ComputeInverse(value As Long, p As Long) As Long
        Return CLng(BigInteger.ModPow(value, p - 2, p))
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As Long() =
            Array.ConvertAll(tokens, Function(token) Long.Parse(token))
        Dim p As Long = numbers(0)
        Dim n As Integer = CInt(numbers(1))
        Dim k As Integer = CInt(numbers(2))
        Dim coefficients As Long() = numbers.Skip(3).Take(k).ToArray()
        Dim count As Integer = CInt(numbers(3 + k))
        Dim collected(count - 1) As Share
        For i As Integer = 0 To count - 1
            collected(i).X = numbers(4 + k + 2 * i)
            collected(i).Y = numbers(5 + k + 2 * i)
        Next

        Dim shares As Share() = SplitSecret(coefficients, n, p)
        Console.WriteLine(
            String.Join(" ", shares.Select(Function(share) share.Y)))
        Console.WriteLine(RecoverSecret(collected, p))
    End Sub
End Module
