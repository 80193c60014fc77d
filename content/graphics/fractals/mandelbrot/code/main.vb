' Zbiory Mandelbrota i Julii: oblicza czas ucieczki dla każdego piksela.
' Wejście: wymiary i limit; lewy górny punkt i odstęp; M albo J a b.
' Wyjście: obraz PGM z czasami ucieczki (0 oznacza brak ucieczki).
Option Strict On

Imports System
Imports System.Globalization

Module Program
    ' Bada orbitę punktu (x, y) dla stałej c = (a, b).
    Function ComputeEscapeTime(x As Double, y As Double, a As Double,
                               b As Double, limit As Integer) As Integer
        For k As Integer = 1 To limit
            ' Nowe y trzeba obliczyć ze starego x.
            Dim nextX As Double = x * x - y * y + a
            y = 2 * x * y + b
            x = nextX
            ' Orbita, która opuści koło o promieniu 2, już do niego nie wróci.
            If x * x + y * y > 4 Then
                Return k
            End If
        Next
        Return 0
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim width As Integer = Integer.Parse(tokens(0))
        Dim height As Integer = Integer.Parse(tokens(1))
        Dim limit As Integer = Integer.Parse(tokens(2))
        Dim left As Double = Double.Parse(tokens(3))
        Dim top As Double = Double.Parse(tokens(4))
        Dim pixelStep As Double = Double.Parse(tokens(5))
        Dim isJulia As Boolean = tokens(6).Equals("J")
        Dim a As Double = If(isJulia, Double.Parse(tokens(7)), 0)
        Dim b As Double = If(isJulia, Double.Parse(tokens(8)), 0)

        Console.WriteLine("P2")
        Console.WriteLine($"{width} {height}")
        Console.WriteLine(limit)
        Dim times(width - 1) As Integer
        For row As Integer = 0 To height - 1
            Dim y As Double = top - row * pixelStep
            For column As Integer = 0 To width - 1
                Dim x As Double = left + column * pixelStep
                If isJulia Then
                    times(column) = ComputeEscapeTime(x, y, a, b, limit)
                Else
                    times(column) = ComputeEscapeTime(0, 0, x, y, limit)
                End If
            Next
            Console.WriteLine(String.Join(" ", times))
        Next
    End Sub
End Module
