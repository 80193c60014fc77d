' Rozszerzony algorytm Euklidesa: znajduje d = NWD(a, b) = a * x + b * y.
' Wejście: liczba par, a potem pary liczb całkowitych a i b.
' Wyjście: d, x, y z wersji iteracyjnej, a pod nimi z rekurencyjnej.
Option Strict On

Imports System
Imports System.Globalization

' Każdy wiersz spełnia równość R = a * X + b * Y.
Structure Row
    Public ReadOnly R, X, Y As Long

    Sub New(r As Long, x As Long, y As Long)
        Me.R = r
        Me.X = x
        Me.Y = y
    End Sub
End Structure

Module Program
    ' Dla ujemnych danych R może wyjść ujemne; znak zmieniamy w całym wierszu.
    Function NormalizeSign(row As Row) As Row
        Return If(row.R < 0, New Row(-row.R, -row.X, -row.Y), row)
    End Function

    Function ExtendedEuclid(a As Long, b As Long) As Row
        Dim u As New Row(a, 1, 0)
        Dim v As New Row(b, 0, 1)
        While v.R <> 0
            Dim q As Long = u.R \ v.R
            Dim w As New Row(u.R - q * v.R, u.X - q * v.X, u.Y - q * v.Y)
            u = v
            v = w
        End While
        Return NormalizeSign(u)
    End Function

    Function ExtendedEuclidRecursive(a As Long, b As Long) As Row
        If b = 0 Then
            Return NormalizeSign(New Row(a, 1, 0))
        End If
        Dim row As Row = ExtendedEuclidRecursive(b, a Mod b)
        ' Do równości dla mniejszej pary wstawiamy a mod b = a - q * b.
        Dim q As Long = a \ b
        Return New Row(row.R, row.Y, row.X - q * row.Y)
    End Function

    Sub PrintRow(row As Row)
        Console.WriteLine($"{row.R} {row.X} {row.Y}")
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 0 To queryCount - 1
            Dim a As Long = Long.Parse(tokens(2 * i + 1))
            Dim b As Long = Long.Parse(tokens(2 * i + 2))
            PrintRow(ExtendedEuclid(a, b))
            PrintRow(ExtendedEuclidRecursive(a, b))
        Next
    End Sub
End Module
