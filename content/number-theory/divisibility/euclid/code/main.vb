' Algorytm Euklidesa: oblicza największy wspólny dzielnik.
' Wejście: dwie liczby całkowite a i b.
' Wyjście: NWD(a, b) z wersji iteracyjnej, a pod nim z rekurencyjnej.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function EuclidGcd(a As Long, b As Long) As Long
        ' Przejście od pary (a, b) do (b, a mod b) nie zmienia NWD.
        While b <> 0
            Dim remainder As Long = a Mod b
            a = b
            b = remainder
        End While
        ' Dla ujemnych danych w a może zostać NWD ze znakiem minus.
        Return Math.Abs(a)
    End Function

    Function EuclidGcdRecursive(a As Long, b As Long) As Long
        If b = 0 Then
            Return Math.Abs(a)
        End If
        Return EuclidGcdRecursive(b, a Mod b)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim a As Long = Long.Parse(tokens(0))
        Dim b As Long = Long.Parse(tokens(1))
        Console.WriteLine(EuclidGcd(a, b))
        Console.WriteLine(EuclidGcdRecursive(a, b))
    End Sub
End Module
