' Symbol Newtona: liczy sposoby wybrania k elementów spośród n.
' Wejście: liczba n od 0 do 66 i liczba k.
' Wyjście: symbol „n po k”, a pod nim wiersz n trójkąta Pascala.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function BinomialCoefficient(n As Integer, k As Integer) As Long
        If k < 0 OrElse k > n Then
            Return 0
        End If
        Dim value As Long = 1
        For i As Integer = 1 To Math.Min(k, n - k)
            Dim factor As Long = n - i + 1
            ' To value * factor \ i, ale bez iloczynu większego od wyniku.
            value = (value \ i) * factor + ((value Mod i) * factor) \ i
        Next
        Return value
    End Function

    Function BuildPascalRow(n As Integer) As Long()
        Dim row(n) As Long
        For i As Integer = 0 To n
            row(i) = 1
            ' Od prawej, żeby lewy sąsiad pochodził z poprzedniego wiersza.
            For j As Integer = i - 1 To 1 Step -1
                row(j) += row(j - 1)
            Next
        Next
        Return row
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim k As Integer = Integer.Parse(tokens(1))
        Console.WriteLine(BinomialCoefficient(n, k))
        Console.WriteLine(String.Join(" ", BuildPascalRow(n)))
    End Sub
End Module
